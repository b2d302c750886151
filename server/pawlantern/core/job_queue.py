"""Background jobs. This is the only module that imports arq."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import structlog
from arq import ArqRedis, Worker, cron, func
from arq.connections import RedisSettings
from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = structlog.get_logger()

QUEUED_FUNCTION_NAME = "run_pending_job"
JOB_TIMEOUT_SECONDS = 600
RECONNECT_DELAY_SECONDS = 2
# Reading a document takes a whole core, so more throughput comes from more workers.
MAX_CONCURRENT_JOBS = 2


class JobQueue:
    def __init__(self, redis: Redis, queue_name: str) -> None:
        self._redis = ArqRedis(redis.connection_pool, default_queue_name=queue_name)

    async def enqueue_job(self, job_id: UUID) -> None:
        """Queue the `PendingJob` unless it is queued or running, or log that Redis is down."""
        try:
            await self._redis.enqueue_job(QUEUED_FUNCTION_NAME, job_id, _job_id=str(job_id))
        except RedisError:
            logger.warning("job_not_queued")


@dataclass(frozen=True)
class PeriodicJob:
    name: str
    run: Callable[[], Awaitable[None]]
    interval_minutes: int


def _wrap_job(name: str, run: Callable[..., Awaitable[None]]) -> Any:  # noqa: ANN401
    async def run_job(_: dict[str, object], *arguments: UUID) -> None:
        try:
            await run(*arguments)
        except Exception as error:
            # Logged here because arq's own log would include the exception message.
            logger.error("job_failed", job_name=name, exc_info=error)

    return run_job


async def run_worker(
    redis_url: str,
    queue_name: str,
    run_job: Callable[[UUID], Awaitable[None]],
    periodic_jobs: list[PeriodicJob],
) -> None:
    """Run jobs until cancelled. arq's worker exits when Redis drops, so it is restarted here."""
    while True:
        worker = Worker(
            functions=[func(_wrap_job(QUEUED_FUNCTION_NAME, run_job), name=QUEUED_FUNCTION_NAME)],
            cron_jobs=[
                cron(
                    _wrap_job(job.name, job.run),
                    name=f"{queue_name}:{job.name}",
                    minute=set(range(0, 60, job.interval_minutes)),
                    run_at_startup=True,
                )
                for job in periodic_jobs
            ],
            queue_name=queue_name,
            redis_settings=RedisSettings.from_dsn(redis_url),
            handle_signals=False,
            job_timeout=JOB_TIMEOUT_SECONDS,
            max_jobs=MAX_CONCURRENT_JOBS,
            keep_result=0,
            poll_delay=0.2,
        )
        try:
            await worker.async_run()
        except (RedisError, OSError):
            logger.warning("worker_reconnecting")
        finally:
            with suppress(RedisError, OSError):
                await worker.close()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
