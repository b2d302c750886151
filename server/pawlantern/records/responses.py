"""Records as the API serves them."""

import re
from collections import defaultdict

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.lab_values import get_analyte
from pawlantern.core.pagination import PageRequest, fetch_page
from pawlantern.documents.reading import DocumentType, Item, ResultFlag
from pawlantern.media.schemas import MediaRef
from pawlantern.media.service import load_media_refs
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet
from pawlantern.records import findings
from pawlantern.records.models import Record
from pawlantern.records.profile_offer import build_profile_offer
from pawlantern.records.schemas import (
    ExtractedFields,
    RecordItem,
    RecordPage,
    RecordResponse,
    RecordSummary,
    RecordVaccine,
    ReviewReasons,
    TrendPoint,
)
from pawlantern.timeline.service import count_hidden_rows

SORT_COLUMNS = (Record.listed_on, Record.created_at, Record.id)
MAX_TREND_RECORD_COUNT = 12

# Trend points by analyte id and unit. Values in different units are never compared.
Trends = dict[tuple[str | None, str | None], list[TrendPoint]]


async def list_records(
    caller: Caller, pet: Pet, record_type: DocumentType | None, search: str, page: PageRequest
) -> RecordPage:
    statement = select(Record).where(match_visible_history(caller, Record, pet))
    if record_type is not None:
        statement = statement.where(Record.type == record_type)
    for word in search.split():
        # A regular expression takes half the time of ILIKE, which lowercases each whole text.
        pattern = re.escape(word)
        statement = statement.where(
            Record.field_text.regexp_match(pattern, flags="i")
            | Record.document_text.regexp_match(pattern, flags="i")
        )
    records, next_cursor = await fetch_page(caller.session, statement, SORT_COLUMNS, page)
    media_refs = await load_media_refs(caller, (record.media_id for record in records))
    return RecordPage(
        items=[_build_summary(record, media_refs[record.media_id]) for record in records],
        next_cursor=next_cursor,
        hidden_record_count=await count_hidden_rows(caller, Record, pet),
    )


async def build_record_response(caller: Caller, pet: Pet, record: Record) -> RecordResponse:
    media_refs = await load_media_refs(caller, record.media_ids)
    trends = await _load_trends(caller, pet) if record.type is DocumentType.LAB else {}
    allergies = findings.get_allergies(record)
    return RecordResponse(
        **dict(_build_summary(record, media_refs[record.media_id])),
        additional_file_refs=[
            media_refs[media_id]
            for media_id in record.additional_media_ids
            if media_id in media_refs
        ],
        extracted=ExtractedFields(
            items=[_build_item(item, trends) for item in findings.get_items(record)]
        ),
        vaccines=[RecordVaccine.model_validate(dose) for dose in findings.get_vaccines(record)],
        allergies=[allergy.name for allergy in allergies],
        is_allergy_blood_test=any(allergy.is_from_blood_panel for allergy in allergies),
        weight_kg=record.weight_kg,
        review_reasons=ReviewReasons.model_validate(record.review_reasons),
        profile_offer=await build_profile_offer(caller, pet, record),
    )


def _build_summary(record: Record, file_ref: MediaRef) -> RecordSummary:
    return RecordSummary(
        id=record.id,
        pet_id=record.pet_id,
        type=record.type,
        title=record.title,
        detail=findings.describe_main_finding(record),
        file_ref=file_ref,
        record_date=record.record_date,
        listed_on=record.listed_on,
        clinic=record.clinic,
        parse_status=record.parse_status,
        parse_failure=record.parse_failure,
        needs_review=findings.needs_review(record),
        created_at=record.created_at,
    )


def _build_item(item: Item, trends: Trends) -> RecordItem:
    response = RecordItem.model_validate(item)
    response.numeric_value = findings.parse_number(item.value)
    analyte = get_analyte(item.analyte_id) if item.analyte_id else None
    if analyte is not None:
        response.test_name = analyte.name
        response.explanation = analyte.description
        if item.flag in (ResultFlag.HIGH, ResultFlag.LOW):
            is_high = item.flag is ResultFlag.HIGH
            response.flag_explanation = analyte.high if is_high else analyte.low
        points = trends.get((item.analyte_id, item.unit), [])
        response.trend = points if len(points) > 1 else []
    return response


async def _load_trends(caller: Caller, pet: Pet) -> Trends:
    lab_records = await caller.session.scalars(
        select(Record)
        .where(match_visible_history(caller, Record, pet), Record.type == DocumentType.LAB)
        .order_by(*(column.desc() for column in SORT_COLUMNS))
        .limit(MAX_TREND_RECORD_COUNT)
    )
    trends: Trends = defaultdict(list)
    for record in reversed(list(lab_records)):
        for item in findings.get_items(record):
            value = findings.parse_number(item.value)
            if value is not None:
                point = TrendPoint(record_id=record.id, measured_on=record.listed_on, value=value)
                trends[item.analyte_id, item.unit].append(point)
    return trends
