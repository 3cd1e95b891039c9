from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.periods import get_current_time
from kasklaar.errors import ErrorCode, TooManyRequestsError
from kasklaar.limits import RateLimit
from kasklaar.models import RateLimitCounter


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Count one request of `subject` in a fixed window, and raise when it exceeds `limit`."""
    now = get_current_time()
    new_expiry = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=f"{limit.name}:{subject}", request_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_count:
        raise TooManyRequestsError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} exceeds {limit.max_count} in {limit.window}",
            retry_after=expires_at - now,
        )
