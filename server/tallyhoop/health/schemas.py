from tallyhoop.schemas import ApiModel


class Readiness(ApiModel):
    is_redis_available: bool
