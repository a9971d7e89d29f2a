"""Builds the objects that live as long as the application."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass, field

import httpx

from pennypot_api.config import Settings
from pennypot_api.database import Database
from pennypot_api.limits import ConcurrencyLimit, RateLimit
from pennypot_api.purchases.app_store import AppStoreVerifier, read_apple_root_certificate
from pennypot_api.purchases.play_store import PlayStoreVerifier, read_service_account
from pennypot_api.purchases.verification import PurchaseVerifier
from pennypot_api.recipe_generation.model_client import ModelClient
from pennypot_api.recipe_generation.quota import GenerationQuota
from pennypot_api.recipe_generation.service import GenerationService
from pennypot_api.recipe_import.address_guard import AddressGuard
from pennypot_api.recipe_import.cache import ImportCache
from pennypot_api.recipe_import.fetcher import PageFetcher
from pennypot_api.recipe_import.parser_pool import ParserPool
from pennypot_api.recipe_import.service import ImportService


@dataclass(frozen=True)
class Collaborators:
    """What an entry point supplies. The defaults are those of production."""

    address_guard: AddressGuard = field(default_factory=AddressGuard)
    # Keyed by lower-case Authorization scheme, and added to the stores that the settings enable.
    purchase_verifiers: Mapping[str, PurchaseVerifier] = field(default_factory=dict)


@dataclass(frozen=True)
class Services:
    client_rate_limit: RateLimit
    recipe_import: ImportService
    # None when AI_BASE_URL is not set.
    recipe_generation: GenerationService | None


@asynccontextmanager
async def open_services(
    settings: Settings, collaborators: Collaborators
) -> AsyncIterator[Services]:
    # Shared by all clients: loading the CA bundle blocks the event loop for tens of milliseconds.
    ssl_context = httpx.create_ssl_context()
    # AI_MAX_CONCURRENT_REQUESTS bounds the connections.
    connection_limits = httpx.Limits(max_connections=None, max_keepalive_connections=20)
    async with (
        aclosing(Database(settings.database_url, settings.database_timeout_seconds)) as database,
        httpx.AsyncClient(verify=ssl_context, limits=connection_limits, trust_env=False) as client,
    ):
        verifiers = _create_store_verifiers(settings, client)
        verifiers.update(collaborators.purchase_verifiers)
        import_service = ImportService(
            cache=ImportCache(database, settings.import_cache_ttl_seconds),
            fetcher=PageFetcher(collaborators.address_guard, ssl_context),
            parser_pool=ParserPool(settings.import_parser_process_count),
            fetch_limit=ConcurrencyLimit(settings.import_max_concurrent_fetches),
            timeout_seconds=settings.import_timeout_seconds,
        )
        await import_service.parser_pool.start_first_process()
        cleanup_task = asyncio.create_task(import_service.cache.run_periodic_cleanup())
        try:
            yield Services(
                client_rate_limit=RateLimit(settings.client_requests_per_minute, 60),
                recipe_import=import_service,
                recipe_generation=_create_generation_service(settings, database, client, verifiers),
            )
        finally:
            cleanup_task.cancel()


def _create_store_verifiers(
    settings: Settings, http_client: httpx.AsyncClient
) -> dict[str, PurchaseVerifier]:
    verifiers: dict[str, PurchaseVerifier] = {}
    if settings.apple_root_certificate_file and settings.apple_app_id:
        root_certificate = read_apple_root_certificate(settings.apple_root_certificate_file)
        verifiers["apple"] = AppStoreVerifier(root_certificate, settings.apple_app_id)
    if settings.google_service_account_file:
        credentials = read_service_account(settings.google_service_account_file)
        verifiers["google"] = PlayStoreVerifier(http_client, credentials)
    return verifiers


def _create_generation_service(
    settings: Settings,
    database: Database,
    http_client: httpx.AsyncClient,
    purchase_verifiers: Mapping[str, PurchaseVerifier],
) -> GenerationService | None:
    if settings.ai_base_url is None:
        return None
    return GenerationService(
        purchase_verifiers=purchase_verifiers,
        quota=GenerationQuota(database, settings),
        model_client=ModelClient(
            http_client, str(settings.ai_base_url), settings.ai_model, settings.ai_api_key
        ),
        concurrency_limit=ConcurrencyLimit(settings.ai_max_concurrent_requests),
        timeout_seconds=settings.ai_timeout_seconds,
    )
