import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from limits import RateLimitItemPerMinute

from pawlantern.accounts.caller import CredentialsDependency, open_caller_transaction
from pawlantern.core.dependencies import ServicesDependency
from pawlantern.pets.access import PetIdPath, get_pet
from pawlantern.vet_summary.service import load_vet_summary
from pawlantern.vet_summary.summary import VetSummary

SUMMARY_LIMIT = RateLimitItemPerMinute(20)

router = APIRouter(tags=["vet summary"])


class PdfResponse(Response):
    media_type = "application/pdf"


def render_pdf(summary: VetSummary) -> bytes:
    # Imported on first use, because fpdf2 takes a tenth of an API process's start-up time.
    from pawlantern.vet_summary.document import render_summary

    return render_summary(summary)


@router.get("/pets/{petId}/vet-summary", response_class=PdfResponse)
async def get_vet_summary(
    pet_id: PetIdPath,
    services: ServicesDependency,
    credentials: CredentialsDependency,
    message_id: Annotated[UUID | None, Query(alias="messageId")] = None,
) -> PdfResponse:
    """The complaint is the triage result `messageId`, or else the latest of the past 7 days."""
    async with open_caller_transaction(services, credentials) as caller:
        await services.rate_limiter.enforce_limit(SUMMARY_LIMIT, "vet summaries", caller.user.id)
        summary = await load_vet_summary(caller, await get_pet(caller, pet_id), message_id)
    file_name = f"vet-summary-{summary.context.today}.pdf"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return PdfResponse(await asyncio.to_thread(render_pdf, summary), headers=headers)
