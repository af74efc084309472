"""A snapshot of all that the server stores: every row and every file."""

import json
from pathlib import Path

from psycopg.sql import SQL, Identifier


def read_tables(sql) -> dict[str, set[str]]:
    """Map each table but the broker's to its rows as JSON."""
    names = sql.execute(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^kombu_'"
    )
    query = SQL("SELECT to_jsonb(table_row.*)::text FROM {} table_row")
    return {
        name: {row for (row,) in sql.execute(query.format(Identifier(name)))}
        for (name,) in names.fetchall()
    }


def take_snapshot(sql, storage_directory: Path) -> set[tuple[str, str]]:
    """Return each row with its table's name, and each path with the name `storage`."""
    rows = {(name, row) for name, table in read_tables(sql).items() for row in table}
    paths = {("storage", json.dumps(str(path))) for path in storage_directory.glob("*/**/*")}
    return rows | paths


def find_mentions(snapshot, *values: str) -> set[tuple[str, str]]:
    return {entry for entry in snapshot if any(value in entry[1] for value in values)}
