"""Limits generations for each purchase, in memory, and in total for each day, in PostgreSQL."""

from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert

from pennypot_api.config import Settings
from pennypot_api.database import Database, DatabaseUnavailableError
from pennypot_api.errors import ApiError, GenerationErrorCode
from pennypot_api.limits import RateLimit
from pennypot_api.models import AiUsage


class GenerationQuota:
    def __init__(self, database: Database, settings: Settings) -> None:
        self._database = database
        self._daily_request_cap = settings.ai_daily_request_cap
        self._minute_limit = RateLimit(settings.ai_purchase_requests_per_minute, 60)
        self._day_limit = RateLimit(
            settings.ai_purchase_requests_per_day,
            24 * 60 * 60,
            GenerationErrorCode.DAILY_LIMIT_REACHED,
        )

    async def count_generation(self, purchase_id: str) -> None:
        """Count one generation for `purchase_id`, or raise ApiError if a limit is reached."""
        # The day comes first, so that a subscriber past both limits is not told to wait a minute.
        self._day_limit.count_request(purchase_id)
        try:
            self._minute_limit.count_request(purchase_id)
            await self._count_toward_daily_cap()
        except ApiError:
            self.refund_generation(purchase_id)
            raise

    def refund_generation(self, purchase_id: str) -> None:
        """Return one generation to the daily limit of `purchase_id`. The other limits keep it."""
        self._day_limit.refund_request(purchase_id)

    async def _count_toward_daily_cap(self) -> None:
        # One statement checks and increments, so concurrent workers cannot exceed the cap.
        statement = (
            insert(AiUsage)
            .values(day=datetime.now(UTC).date(), request_count=1)
            .on_conflict_do_update(
                index_elements=[AiUsage.day],
                set_={"request_count": AiUsage.request_count + 1},
                where=AiUsage.request_count < self._daily_request_cap,
            )
            .returning(AiUsage.request_count)
        )
        try:
            request_count = await self._database.execute_statement(statement)
        except DatabaseUnavailableError as error:
            raise ApiError(GenerationErrorCode.UNAVAILABLE, f"database {error}") from error
        if request_count is None:
            raise ApiError(GenerationErrorCode.UNAVAILABLE, "AI_DAILY_REQUEST_CAP reached")
