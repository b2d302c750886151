"""The findings of one Live Check, and what has been saved of each."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import structlog

from pawlantern.accounts.caller import Caller, load_job_caller
from pawlantern.core.transactions import open_transaction
from pawlantern.live_check.service import Finding, delete_summary, replace_snapshot, save_summary
from pawlantern.services import Services

logger = structlog.get_logger()


class FindingStore:
    def __init__(self, services: Services, user_id: UUID, pet_id: UUID) -> None:
        self._services = services
        self._user_id = user_id
        self._pet_id = pet_id
        self._findings: list[Finding] = []
        # A model's turn and the end of the check can both save, and must not save twice.
        self._lock = asyncio.Lock()

    @property
    def has_findings(self) -> bool:
        return bool(self._findings)

    def add_finding(self, finding: Finding) -> None:
        self._findings.append(finding)

    def remove_last_result(self) -> Finding:
        finding = next(item for item in reversed(self._findings) if item.turn.symptom_report)
        self._findings.remove(finding)
        return finding

    async def save_findings(self) -> None:
        """Save each new summary, and each snapshot that a better frame has replaced."""
        async with self._lock:
            for finding in list(self._findings):
                if finding.message_id is None:
                    async with self._open_transaction() as caller:
                        message_id = await save_summary(caller, self._pet_id, finding)
                    finding.message_id = message_id
                await self._save_snapshot(finding)

    async def delete_finding(self, finding: Finding) -> None:
        async with self._lock:
            if finding.message_id is not None:
                async with self._open_transaction() as caller:
                    await delete_summary(caller, finding.message_id)

    async def _save_snapshot(self, finding: Finding) -> None:
        """A media disk failure is only logged, because the summary is saved without the frame."""
        snapshot = finding.snapshot
        if snapshot and finding.message_id and snapshot != finding.saved_snapshot:
            try:
                async with self._open_transaction() as caller:
                    await replace_snapshot(caller, finding.message_id, snapshot)
            except OSError as error:
                logger.error("snapshot_not_saved", exc_info=error)
            else:
                finding.saved_snapshot = snapshot

    @asynccontextmanager
    async def _open_transaction(self) -> AsyncIterator[Caller]:
        """Act as the user rather than by the token, so that a sign-out loses nothing."""
        async with open_transaction(self._services) as transaction:
            yield await load_job_caller(transaction, self._user_id)
