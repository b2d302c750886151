"""Liveness and readiness routes for a load balancer."""

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select

from pawlantern.core.dependencies import TransactionDependency
from pawlantern.core.schema import Schema

router = APIRouter(prefix="/health", tags=["health"])


class Readiness(Schema):
    is_redis_available: bool


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready")
async def check_readiness(transaction: TransactionDependency) -> Readiness:
    """Fails without PostgreSQL. Redis is only reported, because triage works without it."""
    await transaction.session.execute(select(1))
    try:
        await transaction.services.redis.ping()
    except RedisError:
        return Readiness(is_redis_available=False)
    return Readiness(is_redis_available=True)
