"""Builds the API with the stand-ins, served from the same port."""

import httpx
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AnyHttpUrl

from dev import model_stand_in, sample_site
from dev.purchase_stand_in import DevPurchaseVerifier
from dev.settings import DevSettings
from pennypot_api.main import create_app
from pennypot_api.services import Collaborators

LOOPBACK_ORIGIN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(settings: DevSettings) -> FastAPI:
    if settings.ai_base_url is None:
        stand_in_url = httpx.URL(
            scheme="http",
            host=str(settings.own_address),
            port=settings.api_port,
            path=model_stand_in.MODEL_PATH,
        )
        settings = settings.model_copy(
            update={"ai_base_url": AnyHttpUrl(str(stand_in_url)), "ai_model": "stand-in"}
        )
    collaborators = Collaborators(
        address_guard=sample_site.SampleSiteAddressGuard(settings.own_address, settings.api_port),
        purchase_verifiers={"dev": DevPurchaseVerifier()},
    )
    app = create_app(settings, collaborators)
    app.include_router(sample_site.router)
    app.include_router(model_stand_in.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN,
        allow_methods=["GET", "POST"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app
