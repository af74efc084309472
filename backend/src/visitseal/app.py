import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from visitseal.body_limit import BodyLimitMiddleware
from visitseal.cache_control import NoStoreMiddleware
from visitseal.database import Database
from visitseal.errors import ErrorResponse, register_error_handlers
from visitseal.log_redaction import install_log_redaction
from visitseal.modules.amendments.routes import router as amendments_router
from visitseal.modules.attestations.keyring import create_keyring
from visitseal.modules.attestations.routes import router as attestations_router
from visitseal.modules.auth.routes import router as auth_router
from visitseal.modules.billing.routes import router as billing_router
from visitseal.modules.billing.verifiers import create_verifiers
from visitseal.modules.clients.routes import router as clients_router
from visitseal.modules.deletion.routes import router as deletion_router
from visitseal.modules.exports.routes import router as exports_router
from visitseal.modules.files.routes import router as files_router
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.health.routes import router as health_router
from visitseal.modules.incidents.routes import router as incidents_router
from visitseal.modules.notifications.hub import NotificationHub
from visitseal.modules.notifications.routes import router as notifications_router
from visitseal.modules.providers.routes import router as providers_router
from visitseal.modules.sessions.routes import router as sessions_router
from visitseal.modules.shares.routes import router as shares_router
from visitseal.modules.users.routes import router as users_router
from visitseal.modules.verification.routes import router as verification_router
from visitseal.settings import Settings
from visitseal.task_queue import create_celery_app

ROUTERS = (
    health_router,
    auth_router,
    users_router,
    deletion_router,
    clients_router,
    sessions_router,
    amendments_router,
    incidents_router,
    files_router,
    attestations_router,
    billing_router,
    exports_router,
    verification_router,
    shares_router,
    providers_router,
    notifications_router,
)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the API from `settings`, which default to the environment's."""
    install_log_redaction()
    settings = settings or Settings()
    app = build_api()
    app.state.settings = settings
    app.state.database = Database(settings.database_url, settings.database_pool_size)
    app.state.notification_hub = NotificationHub(settings.database_url)
    app.state.storage = FileStorage(settings.storage_directory)
    app.state.celery_app = create_celery_app(settings)
    app.state.receipt_verifiers = create_verifiers(settings)
    app.state.keyring = create_keyring(settings)
    return app


def build_api() -> FastAPI:
    """Build the routes without their state, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="VisitSeal API",
        version=version("visitseal"),
        lifespan=_manage_connections,
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _manage_connections(app: FastAPI) -> AsyncIterator[None]:
    listener = asyncio.create_task(app.state.notification_hub.run_listener())
    yield
    listener.cancel()
    await asyncio.wait([listener])
    app.state.database.engine.dispose()
