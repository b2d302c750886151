from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from pawlantern.core.pagination import PageRequestDependency, fetch_page
from pawlantern.operator_console.models import AuditEntry
from pawlantern.operator_console.pages import OperatorContextDependency

router = APIRouter()


@router.get("/audit")
async def list_audit_entries(
    context: OperatorContextDependency, page: PageRequestDependency
) -> Response:
    statement = select(AuditEntry).options(joinedload(AuditEntry.user))
    sort_columns = (AuditEntry.created_at, AuditEntry.id)
    entries, next_cursor = await fetch_page(
        context.transaction.session, statement, sort_columns, page
    )
    return context.render_page("audit.html", entries=entries, next_cursor=next_cursor)
