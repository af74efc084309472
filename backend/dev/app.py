from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_verifier import FAKE_STORE, FakeVerifier
from visitseal.app import create_app


def create_dev_app() -> FastAPI:
    """Build the real API, with the fake store and with CORS for the browser preview."""
    app = create_app()
    app.state.receipt_verifiers[FAKE_STORE] = FakeVerifier()
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
