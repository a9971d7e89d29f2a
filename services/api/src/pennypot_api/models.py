"""Database tables. None holds data about a user."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import JSON, DateTime, LargeBinary, MetaData
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={"pk": "pk_%(table_name)s", "ix": "ix_%(column_0_label)s"}
    )


class ImportCacheEntry(Base):
    __tablename__ = "import_cache"

    url_sha256: Mapped[bytes] = mapped_column(LargeBinary, primary_key=True)
    recipe: Mapped[dict[str, Any]] = mapped_column(JSON)
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), index=True)


class AiUsage(Base):
    __tablename__ = "ai_usage"

    day: Mapped[date] = mapped_column(primary_key=True)
    request_count: Mapped[int]
