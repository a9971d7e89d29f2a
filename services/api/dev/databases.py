"""Creates, migrates and drops databases for the dev entry, tests, checks and benchmarks."""

import asyncio
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_FILE = Path(__file__).parents[1] / "alembic.ini"
CONNECT_TIMEOUT_SECONDS = 5


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_FILE, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and migrate it."""
    try:
        asyncio.run(_execute_sql(database_url, "SELECT 1"))
    except asyncpg.InvalidCatalogNameError:
        with suppress(asyncpg.DuplicateDatabaseError, asyncpg.UniqueViolationError):
            _execute_database_command(database_url, "CREATE DATABASE {name}")
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    database_url = _replace_database_name(server_url, f"pennypot_temporary_{uuid.uuid4().hex}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        _execute_database_command(database_url, "DROP DATABASE {name} WITH (FORCE)")


def _replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


def _execute_database_command(database_url: str, template: str) -> None:
    """Run `template` on the maintenance database, with the name from `database_url`."""
    name = urlsplit(database_url).path.removeprefix("/").replace('"', '""')
    maintenance_url = _replace_database_name(database_url, "postgres")
    asyncio.run(_execute_sql(maintenance_url, template.format(name=f'"{name}"')))


async def _execute_sql(database_url: str, sql: str) -> None:
    connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        await connection.execute(sql)
    finally:
        await connection.close()
