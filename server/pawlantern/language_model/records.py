"""The model's part in reading a record: it fills only the fields that the reader left empty."""

from collections.abc import Sequence
from typing import Annotated

import structlog
from pydantic import BaseModel, Field

from pawlantern.core.errors import ApiError
from pawlantern.core.schema import CalendarDate, Name
from pawlantern.documents.reading import DocumentReading, Item, ReviewReason, Vaccine
from pawlantern.language_model.client import LanguageModel

logger = structlog.get_logger()

MAX_TEXT_LENGTH = 12_000
INSTRUCTIONS = """\
Extract fields from a veterinary document. `documentText` was read by OCR and can have errors. \
record_date is the date of the visit or sample, never a birth or print date. clinic is the \
practice, not the laboratory. items are lab results or invoice lines. vaccines are doses that \
were given. Copy names as printed. Use null or an empty list for what the document lacks."""


class ModelItem(BaseModel):
    name: Name
    value: Name
    unit: Name | None


class ModelVaccine(BaseModel):
    name: Name
    given_on: CalendarDate
    due_on: CalendarDate | None


class ModelReading(BaseModel):
    record_date: CalendarDate | None
    clinic: Name | None
    items: Annotated[list[ModelItem], Field(max_length=100)]
    vaccines: Annotated[list[ModelVaccine], Field(max_length=50)]


async def complete_reading(
    model: LanguageModel, reading: DocumentReading, page_images: Sequence[bytes]
) -> DocumentReading:
    """Every added value is marked for the owner to check, and its name must be in the text."""
    if reading.record_date and reading.clinic and (reading.items or reading.vaccines):
        return reading
    data = {"documentText": reading.text[:MAX_TEXT_LENGTH]}
    try:
        output = await model.request_json(INSTRUCTIONS, data, ModelReading, page_images)
    except ApiError as error:
        logger.warning("language_model_reading_skipped", exc_info=error)
        return reading
    if output is None:
        return reading

    printed_text = reading.text.casefold()
    reason = ReviewReason.UNCLEAR_TEXT
    additions: dict[str, object] = {}
    if reading.record_date is None and output.record_date is not None:
        additions |= {"record_date": output.record_date, "record_date_review_reason": reason}
    if reading.clinic is None and output.clinic and output.clinic.casefold() in printed_text:
        additions |= {"clinic": output.clinic, "clinic_review_reason": reason}
    additions["items"] = reading.items or tuple(
        Item(**dict(item), review_reason=reason)
        for item in output.items
        if item.name.casefold() in printed_text
    )
    additions["vaccines"] = reading.vaccines or tuple(
        Vaccine(**dict(vaccine), review_reason=reason)
        for vaccine in output.vaccines
        if vaccine.name.casefold() in printed_text
    )
    return reading.model_copy(update=additions)
