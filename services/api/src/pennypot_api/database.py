"""PostgreSQL access with a hard timeout and a single failure type."""

import asyncio
from functools import partial
from typing import Any

import asyncpg
from sqlalchemy import Executable
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

POOL_SIZE = 10

# SQLAlchemy does not wrap the exceptions that asyncpg raises while it connects.
DATABASE_ERRORS = (SQLAlchemyError, OSError, asyncpg.PostgresError, asyncpg.InterfaceError)


class DatabaseUnavailableError(Exception):
    """The message is the name of the underlying exception type."""


def create_engine(database_url: str, isolation_level: str | None = None) -> AsyncEngine:
    # asyncpg parses `database_url` itself, so that libpq parameters such as sslmode work.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, database_url),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


class Database:
    def __init__(self, database_url: str, timeout_seconds: float) -> None:
        # Set on the engine, not as an execution option, which would leave the pool's ping in a
        # transaction: two more round trips for each statement.
        self._engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
        self._timeout_seconds = timeout_seconds

    async def execute_statement(self, statement: Executable, **parameters: object) -> Any:
        """Run `statement` in its own transaction and return its first value, or None."""
        # Cancelling a query on a stalled server takes seconds more. The shield lets the caller
        # leave at the timeout while the task discards the connection.
        task = asyncio.create_task(self._run_statement(statement, parameters))
        try:
            return await asyncio.wait_for(asyncio.shield(task), self._timeout_seconds)
        except DATABASE_ERRORS as error:
            raise DatabaseUnavailableError(type(error).__name__) from error
        finally:
            task.cancel()

    async def aclose(self) -> None:
        await self._engine.dispose()

    async def _run_statement(self, statement: Executable, parameters: dict[str, object]) -> Any:
        async with self._engine.connect() as connection:
            result = await connection.execute(statement, parameters)
            return result.scalar() if result.returns_rows else None
