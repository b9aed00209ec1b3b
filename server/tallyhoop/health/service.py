from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.health.schemas import Readiness


def check_dependencies(session: Session, *, redis: Redis) -> Readiness:
    """Raise `OperationalError` if the database is unreachable."""
    session.execute(select(1))
    try:
        redis.ping()
    except RedisError:
        return Readiness(is_redis_available=False)
    return Readiness(is_redis_available=True)
