from alembic import command
from alembic.config import Config
from sqlalchemy import Connection


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "visitseal:migrations")
    return config


def upgrade_database(connection: Connection) -> None:
    command.upgrade(build_alembic_config(connection), "head")
