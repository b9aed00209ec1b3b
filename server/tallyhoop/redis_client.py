from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from tallyhoop.settings import Settings

REDIS_TIMEOUT_SECONDS = 0.5


def create_redis_client(settings: Settings) -> Redis:
    """Create a client that fails quickly, because no request may wait on a Redis outage."""
    return Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
