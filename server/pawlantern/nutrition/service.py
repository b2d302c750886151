"""Saving, listing and deleting nutrition scans, with their chat message and timeline entry."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.chat.answer_content import CitationList
from pawlantern.chat.context import build_pet_context
from pawlantern.chat.messages import add_assistant_message, delete_card_messages
from pawlantern.chat.models import Tool
from pawlantern.chat.schemas import CardKind, MessageCard
from pawlantern.clinical.nutrition.scan import FoodAssessment, assess_food
from pawlantern.clinical.nutrition.summary import summarize_assessment
from pawlantern.clinical.nutrition.table import IngredientRating
from pawlantern.core.client_ids import derive_row_id
from pawlantern.core.engine_thread import run_engine
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.pagination import PageRequest, fetch_page
from pawlantern.nutrition.models import NutritionScan
from pawlantern.nutrition.schemas import (
    NutritionScanPage,
    NutritionScanResponse,
    ScannedIngredient,
    ScanResult,
)
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet
from pawlantern.records.citations import update_record_citations
from pawlantern.timeline.models import TimelineKind
from pawlantern.timeline.service import delete_timeline_entry, save_timeline_entry

DEFAULT_TITLE = "Food check"


async def create_scan(
    caller: Caller,
    pet: Pet,
    ingredients_text: str,
    product_name: str | None,
    client_id: UUID | None,
) -> NutritionScan:
    """A retry returns the stored scan, or replaces it if the owner has corrected the label."""
    scan_id = derive_row_id(NutritionScan, pet.id, client_id)
    if scan := await caller.session.get(NutritionScan, scan_id):
        if (scan.ingredients_text, scan.product_name) == (ingredients_text, product_name):
            return scan
        await delete_scan(caller, scan)
        await caller.session.flush()

    context = await build_pet_context(caller, pet)
    assessment = await run_engine(assess_food, ingredients_text, context)
    if assessment is None:
        raise ApiError(ErrorCode.INGREDIENTS_NOT_RECOGNIZED, "the text names no known ingredient")
    scan = NutritionScan(
        id=scan_id,
        pet_id=pet.id,
        product_name=product_name,
        ingredients_text=ingredients_text,
        result=_build_result(assessment).model_dump(mode="json"),
        created_at=caller.now,
    )
    caller.session.add(scan)
    title = product_name or DEFAULT_TITLE
    await save_timeline_entry(
        caller,
        scan,
        kind=TimelineKind.NUTRITION_SCAN,
        occurred_on=caller.today,
        title=title,
        detail=assessment.headline,
    )
    card = MessageCard(
        kind=CardKind.NUTRITION_SCAN, id=scan.id, title=title, detail=_format_counts(assessment)
    )
    answer = summarize_assessment(assessment, context.patient)
    await add_assistant_message(caller, pet, answer, tool=Tool.NUTRITION, card=card)
    return scan


def _build_result(assessment: FoodAssessment) -> ScanResult:
    citation_list = CitationList()
    ingredients = [
        ScannedIngredient(
            name=rated.item.name,
            parent_name=rated.item.parent_name,
            rating=rated.rating,
            reason=rated.reason.text,
            has_allergy_conflict=bool(rated.conflicts),
            is_recognized=rated.item.identity.is_recognized,
            is_supplement=rated.is_supplement,
            citation_indexes=citation_list.cite_statement(rated.reason).citation_indexes,
        )
        for rated in assessment.ingredients
    ]
    notes = [citation_list.cite_statement(note) for note in assessment.notes]
    return ScanResult(
        verdict=assessment.verdict,
        headline=assessment.headline,
        ingredients=ingredients,
        notes=notes,
        citations=citation_list.citations,
    )


def _format_counts(assessment: FoodAssessment) -> str:
    counts = Counter(rated.rating for rated in assessment.ingredients)
    ratings = [rating for rating in reversed(IngredientRating) if counts[rating]]
    return " · ".join(f"{counts[rating]} {rating}" for rating in ratings)


async def build_scan_responses(
    caller: Caller, scans: Sequence[NutritionScan]
) -> list[NutritionScanResponse]:
    responses = [NutritionScanResponse.model_validate(vars(scan) | scan.result) for scan in scans]
    await update_record_citations(
        caller, [citation for response in responses for citation in response.citations]
    )
    return responses


async def list_scans(caller: Caller, pet: Pet, page: PageRequest) -> NutritionScanPage:
    statement = select(NutritionScan).where(match_visible_history(caller, NutritionScan, pet))
    sort_columns = (NutritionScan.created_at, NutritionScan.id)
    scans, next_cursor = await fetch_page(caller.session, statement, sort_columns, page)
    items = await build_scan_responses(caller, scans)
    return NutritionScanPage(items=items, next_cursor=next_cursor)


async def delete_scan(caller: Caller, scan: NutritionScan) -> None:
    await delete_timeline_entry(caller, scan)
    await delete_card_messages(caller, scan)
    await caller.session.delete(scan)
