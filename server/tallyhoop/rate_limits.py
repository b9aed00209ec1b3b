from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from tallyhoop.errors import RateLimitedError
from tallyhoop.settings import Settings


class RateLimiter:
    """Counts attempts in Redis across processes, and per process while Redis is down."""

    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            settings.redis_url,
            connection_pool=redis.connection_pool,
            key_prefix=f"{settings.redis_key_prefix}:limits",
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._process_limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_attempt(self, limit: RateLimitItem, *, action: str, subject: object) -> None:
        """Raise `RateLimitedError` once `subject` (a user id or an address) exceeds `limit`."""
        try:
            is_allowed = self._shared_limiter.hit(limit, action, str(subject))
        except RedisError:
            is_allowed = self._process_limiter.hit(limit, action, str(subject))
        if not is_allowed:
            message = f"Too many attempts. The limit is {limit}, so try again later."
            raise RateLimitedError("rate_limited", message)
