from fastapi import APIRouter
from sqlalchemy import select

from visitseal.dependencies import TransactionDep
from visitseal.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: str = "ok"


@router.get("/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/ready")
def check_readiness(db: TransactionDep) -> Health:
    """Succeeds when the database is reachable."""
    db.execute(select(1))
    return Health()
