"""Rate limits, counted in Redis so that all API processes share them."""

from contextlib import suppress
from hashlib import sha256

import structlog
from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from redis.exceptions import RedisError

from pawlantern.core.errors import ApiError, ErrorCode

logger = structlog.get_logger()


def _hash_subject(subject: object) -> str:
    """Hashed because a subject can be an email address."""
    return sha256(str(subject).encode()).hexdigest()


class RateLimiter:
    def __init__(self, redis: Redis) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        # Counts per process while Redis is down, so that an outage neither blocks nor opens routes.
        self._process_limiter = FixedWindowRateLimiter(MemoryStorage())

    async def count_request(self, limit: RateLimitItem, action: str, subject: object) -> bool:
        """Count one `action` by `subject`, and return whether it is within `limit`."""
        subject_key = _hash_subject(subject)
        try:
            return await self._shared_limiter.hit(limit, action, subject_key)
        except RedisError:
            logger.warning("rate_limit_storage_unavailable")
            return await self._process_limiter.hit(limit, action, subject_key)

    async def reset_count(self, limit: RateLimitItem, action: str, subject: object) -> None:
        await self._process_limiter.clear(limit, action, _hash_subject(subject))
        with suppress(RedisError):
            await self._shared_limiter.clear(limit, action, _hash_subject(subject))

    async def enforce_limit(self, limit: RateLimitItem, action: str, subject: object) -> None:
        if not await self.count_request(limit, action, subject):
            raise ApiError(ErrorCode.RATE_LIMITED, f"{action} exceeds the limit of {limit}")
