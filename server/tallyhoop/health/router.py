from fastapi import APIRouter, Request

from tallyhoop.dependencies import DatabaseSession
from tallyhoop.health.schemas import Readiness
from tallyhoop.health.service import check_dependencies

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Liveness: the process answers."""


@router.get("/ready")
def check_readiness(request: Request, session: DatabaseSession) -> Readiness:
    """Readiness: 503 without PostgreSQL. Scoring works without Redis, so that is only reported."""
    return check_dependencies(session, redis=request.app.state.redis)
