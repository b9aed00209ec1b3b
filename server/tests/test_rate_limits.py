import pytest
from limits import RateLimitItemPerHour

from tallyhoop.errors import RateLimitedError
from tallyhoop.rate_limits import RateLimiter
from tallyhoop.redis_client import create_redis_client

LIMIT = RateLimitItemPerHour(1)


def create_limiter(settings):
    return RateLimiter(settings, create_redis_client(settings))


def test_processes_share_one_count(settings):
    create_limiter(settings).count_attempt(LIMIT, action="claim", subject="user")

    with pytest.raises(RateLimitedError):
        create_limiter(settings).count_attempt(LIMIT, action="claim", subject="user")


def test_limit_holds_while_redis_is_unreachable(settings, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}"
    limiter = create_limiter(settings.model_copy(update={"redis_url": redis_url}))
    limiter.count_attempt(LIMIT, action="claim", subject="user")

    with pytest.raises(RateLimitedError):
        limiter.count_attempt(LIMIT, action="claim", subject="user")
