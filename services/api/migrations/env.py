"""Runs migrations on the `database_url` attribute of the Alembic config, or on DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from pennypot_api.config import DatabaseSettings
from pennypot_api.database import create_engine
from pennypot_api.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(
    migrate_database(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
