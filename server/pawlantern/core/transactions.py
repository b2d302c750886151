"""A database transaction, with the side effects that wait for its commit."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from pawlantern.core.models import PendingJob
from pawlantern.events.schemas import ChangeEvent, Resource
from pawlantern.services import Services


@dataclass
class Transaction:
    services: Services
    session: AsyncSession
    now: datetime
    commit_callbacks: list[Callable[[], Awaitable[None]]] = field(default_factory=list)

    def run_after_commit(self, callback: Callable[[], Awaitable[None]]) -> None:
        self.commit_callbacks.append(callback)

    def enqueue_job(self, job_name: str, subject_id: UUID) -> None:
        job = PendingJob(id=uuid4(), name=job_name, subject_id=subject_id, created_at=self.now)
        self.session.add(job)
        self.run_after_commit(partial(self.services.job_queue.enqueue_job, job.id))

    def publish_change(self, user_id: UUID, *resources: Resource, pet_id: UUID | None) -> None:
        """Tell the user's devices to refetch `resources`."""
        event = ChangeEvent(resources=list(resources), pet_id=pet_id)
        self.run_after_commit(partial(self.services.event_bus.publish_event, user_id, event))


@asynccontextmanager
async def open_transaction(services: Services) -> AsyncIterator[Transaction]:
    """Commit and run the callbacks on success. Roll back and drop them on an exception."""
    async with services.session_factory.begin() as session:
        transaction = Transaction(services, session, services.clock())
        yield transaction
    for callback in transaction.commit_callbacks:
        await callback()
