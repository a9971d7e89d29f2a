"""The application factory and the production entry point."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from pennypot_api.config import Settings, describe_settings_error
from pennypot_api.error_responses import register_error_handlers
from pennypot_api.logging_config import configure_logging
from pennypot_api.middleware.body_limit import BodyLimitMiddleware
from pennypot_api.middleware.request_log import RequestLogMiddleware
from pennypot_api.routes import health, recipe_generation, recipe_import
from pennypot_api.services import Collaborators, open_services


def create_app(settings: Settings, collaborators: Collaborators) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        configure_logging()
        async with open_services(settings, collaborators) as services:
            app.state.services = services
            yield

    app = FastAPI(
        title="Pennypot API",
        version="1.0.0",
        lifespan=run_lifespan,
        # The contract is the committed openapi.json.
        openapi_url=None,
        # Traces and telemetry logs would carry client addresses and request text.
        telemetry={"tracing": False, "logs": False},
    )
    app.include_router(health.router)
    app.include_router(recipe_import.router)
    app.include_router(recipe_generation.router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        ProxyHeadersMiddleware,
        trusted_hosts=[str(network) for network in settings.trusted_proxies],
    )
    return app


def create_production_app() -> FastAPI:
    try:
        settings = Settings()
    except ValidationError as error:
        print(describe_settings_error(error), file=sys.stderr)
        # After any other exit status, uvicorn's supervisor restarts the worker forever.
        sys.exit(STARTUP_FAILURE)
    return create_app(settings, Collaborators())
