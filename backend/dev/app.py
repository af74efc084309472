from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from visitseal.app import create_app


def create_dev_app() -> FastAPI:
    """Build the real API and open it to the browser preview, which has another origin."""
    app = create_app()
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
