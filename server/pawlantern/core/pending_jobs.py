"""Running the jobs that PostgreSQL records. A job can run twice, so it must be idempotent."""

from collections.abc import Awaitable, Callable, Mapping
from uuid import UUID

import structlog
from sqlalchemy import delete, select

from pawlantern.core.models import PendingJob
from pawlantern.core.transactions import open_transaction
from pawlantern.services import Services

logger = structlog.get_logger()

# Bounds the retries of a job that raises an exception or crashes its worker.
MAX_ATTEMPT_COUNT = 3

JobFunction = Callable[[Services, UUID], Awaitable[None]]


async def run_pending_job(
    services: Services, functions: Mapping[str, JobFunction], job_id: UUID
) -> None:
    async with open_transaction(services) as transaction:
        job = await transaction.session.get(PendingJob, job_id, with_for_update=True)
        if job is None:
            return
        job.attempt_count += 1
    if job.attempt_count <= MAX_ATTEMPT_COUNT:
        await functions[job.name](services, job.subject_id)
    else:
        logger.error("job_abandoned", job_name=job.name)
    async with open_transaction(services) as transaction:
        await transaction.session.execute(delete(PendingJob).where(PendingJob.id == job_id))


async def requeue_pending_jobs(services: Services) -> None:
    """Queue the jobs that failed, or that a crash or a Redis outage kept from the queue."""
    async with open_transaction(services) as transaction:
        statement = select(PendingJob.id).order_by(PendingJob.created_at)
        job_ids = list(await transaction.session.scalars(statement))
    for job_id in job_ids:
        await services.job_queue.enqueue_job(job_id)
