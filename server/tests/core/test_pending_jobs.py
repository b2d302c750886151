from contextlib import suppress
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import select

from pawlantern.core.models import PendingJob
from pawlantern.core.pending_jobs import MAX_ATTEMPT_COUNT, requeue_pending_jobs, run_pending_job
from pawlantern.core.transactions import open_transaction


@pytest.fixture
async def job_id(services):
    async with open_transaction(services) as transaction:
        transaction.enqueue_job("example", uuid4())
        return await transaction.session.scalar(select(PendingJob.id))


async def count_queued_jobs(services):
    return await services.redis.zcard(services.settings.job_queue_name)


async def test_job_that_redis_lost_is_queued_again(services, job_id):
    await services.redis.delete(services.settings.job_queue_name, f"arq:job:{job_id}")
    await requeue_pending_jobs(services)
    assert await count_queued_jobs(services) == 1


@pytest.mark.usefixtures("job_id")
async def test_waiting_job_is_not_queued_twice(services):
    await requeue_pending_jobs(services)
    assert await count_queued_jobs(services) == 1


async def test_finished_job_does_not_run_again(services, job_id):
    function = AsyncMock()
    for _ in range(2):
        await run_pending_job(services, {"example": function}, job_id)
    assert function.await_count == 1


async def test_failing_job_is_abandoned_after_its_last_attempt(services, job_id):
    function = AsyncMock(side_effect=OSError)
    for _ in range(MAX_ATTEMPT_COUNT + 1):
        with suppress(OSError):
            await run_pending_job(services, {"example": function}, job_id)
    assert function.await_count == MAX_ATTEMPT_COUNT
