"""The current state of the records that stored answers cite."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.chat.schemas import Citation, CitationKind, CitationStatus
from pawlantern.records.models import Record


async def update_record_citations(caller: Caller, citations: Sequence[Citation]) -> None:
    """Mark, and blank, the citations whose record is deleted or outside the history window."""
    record_citations = [citation for citation in citations if citation.kind is CitationKind.RECORD]
    if not record_citations:
        return
    record_ids = {UUID(citation.source_ref) for citation in record_citations}
    rows = await caller.session.execute(
        select(Record.id, Record.created_at).where(Record.id.in_(record_ids))
    )
    creation_times = {str(record_id): created_at for record_id, created_at in rows}
    for citation in record_citations:
        created_at = creation_times.get(citation.source_ref)
        if created_at is None:
            citation.status = CitationStatus.REMOVED
        elif created_at < caller.entitlements.history_start:
            citation.status = CitationStatus.OUTSIDE_HISTORY_WINDOW
        if citation.status is not CitationStatus.AVAILABLE:
            citation.excerpt = ""
