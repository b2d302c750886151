"""Decides a document's type and title."""

import re
from collections.abc import Sequence

from pawlantern.documents.extraction.patterns import compile_words, ends_with_amount
from pawlantern.documents.extraction.vaccine_names import VACCINE_WORDS
from pawlantern.documents.layout import Row, join_text
from pawlantern.documents.reading import DocumentType, Item

_HEADING_ROW_COUNT = 12
_MAX_HEADING_WORD_COUNT = 7
_MIN_NOTE_WORD_COUNT = 3
_MIN_RESULT_COUNT_IN_NOTE = 8
_VETERINARY_WORDS = compile_words(
    r"veterinar\w+|vets?|canine|feline|species|breed|dvm|mrcvs|vaccin\w+|rabies|neuter\w*|spay\w*"
    r"|heartworm|dieren\w+|\w*tier(?:arzt|klinik|praxis)\w*|v[ée]t[ée]rinaire|microchip|patient"
    r"|dhl?pp|da2?pp|fvrcp|bordetella|nobivac|versican|purevax"
)
# A grocery receipt can have words of one of these groups, but seldom of both.
_ANIMAL_WORDS = compile_words(r"animals?|pets?|dogs?|cats?|pupp(?:y|ies)|kittens?|paws?")
_CARE_WORDS = compile_words(
    r"clinic|hospital|surgery|consult\w*|exam\w*|allergic|allergies:|mg|rx|dose|treatment|visit"
)
_FOOD_LABEL_WORDS = compile_words(
    r"ingredients:|(?<![^\n])ingredients|composition:|guaranteed analysis|analytical constituents"
    r"|crude (?:protein|fat)|nutrition facts|may contain|best before"
    r"|allerg\w+ (?:information|advice): contains"
)
_PATIENT_FIELD = compile_words(r"patient|client|(?:owner|pet|name):")
_BILLING_WORDS = compile_words(
    r"invoice|receipt|(?:sub)?total|balance|amount|payment|paid|vat|gst|factuur|rechnung|facture"
    r"|factura|totaal|gesamt\w*|[$£€]"
)
_INVOICE_HEADING = compile_words(r"invoice|receipt|factuur|rechnung|factur[ae]|^bill$")
_ESTIMATE = compile_words(r"this (?:estimate|quot\w+)|(?:is|only) an estimate|estimated total")
_TITER = compile_words(r"tit(?:er|re)s?|antibod\w+|serology")
# A field such as "Clinical notes: vomiting" does not say what the document is.
_FIELD = re.compile(
    r"(?i)(?:(?:clinical|medical) notes?|discharge|history|reason|estimate (?:no|ref|#))\.?: ?\S"
)
_NOTE_WORDS = compile_words(
    r"diagnos(?:is|ed)|home care|medications?(?=:|\n)|assessment|plan:|prescribed|dispensed|i saw"
    r"|we started|re-?check|presented|dear dr|dear colleague|o/e|hx|physical exam\w*|radiographs"
    r"|subjective|findings|heart|lungs|teeth|ears"
)
_LAB_HEADING = compile_words(
    r"lab(?:oratory)?|results?|\w*chemistry|h\w{1,2}matology|urinalysis|panel|profile|analy[sz]er"
    r"|cytology|serology|tit(?:er|re)s?|blood ?(?:work|tests?|count)|cbc|allergens?"
    r"|allergy (?:test|screen)\w*"
)
_VACCINE_HEADING = compile_words(
    r"certificate|record|proof|history|card|passport|report|\w*pass|summary|status|log"
    r"|confirmation|verification|book(?:let)?|chart|details|overview"
)
_NOTE_TITLES = {
    "Estimate": compile_words(
        r"^(?!platelet|plt|wbc|leu[ck]ocyte)(?:\w+ )?(?:estimate|quot(?:e|ation))"
    ),
    "Discharge notes": compile_words(r"discharge|go(?:ing)?-? home|after care|post-? op\w*"),
    "Prescription": compile_words(r"^(?:\w+ )?prescription(?! (?:diet|fee))|^rx"),
    "Referral letter": compile_words(r"referral (?:letter|summary|report)"),
    "Imaging report": compile_words(r"(?:radiolog|radiograph|ultrasound|imaging|x-ray)\w* report"),
    "Visit notes": compile_words(
        r"(?:visit|exam\w*|consult\w*|clinical|medical|soap|progress) (?:summary|notes?|report)"
        r"|report card"
    ),
}
_BLOOD_COUNT_IDS = frozenset(
    {"rbc", "hemoglobin", "hematocrit", "mcv", "mch", "mchc", "rdw", "reticulocytes", "wbc", "mpv"}
    | {"neutrophils", "band_neutrophils", "lymphocytes", "monocytes", "eosinophils", "basophils"}
    | {"platelets"}
)
_THYROID_IDS = frozenset({"total_t4", "free_t4", "tsh"})


def is_veterinary(text: str) -> bool:
    is_animal_care = _ANIMAL_WORDS.search(text) and _CARE_WORDS.search(text)
    return bool(is_animal_care or _VETERINARY_WORDS.search(text))


def mentions_billing(text: str) -> bool:
    return bool(_BILLING_WORDS.search(text))


def is_food_label(text: str) -> bool:
    """A vet's diet sheet lists ingredients too, but it names a patient or an owner."""
    return bool(_FOOD_LABEL_WORDS.search(text)) and not _PATIENT_FIELD.search(text)


def find_note_title(rows: Sequence[Row]) -> str | None:
    """Return a title if a heading shows that the document is a note, a letter or an estimate."""
    return next(filter(None, map(_match_note_title, _get_headings(rows))), None)


def has_vaccine_heading(rows: Sequence[Row]) -> bool:
    return DocumentType.VACCINE in map(_classify_heading, _get_headings(rows))


def classify_document(
    rows: Sequence[Row], *, charge_count: int, result_count: int, dose_count: int
) -> DocumentType:
    """Take the type from the most prominent title that the content bears out, else the content."""
    text = join_text(rows)
    titles = [kind for heading in _get_headings(rows) if (kind := _classify_heading(heading))]
    billing_count = _count_distinct(_BILLING_WORDS, text)
    is_bill = charge_count > 0 and billing_count >= (1 if charge_count > result_count else 2)
    is_note = _count_distinct(_NOTE_WORDS, text) >= _MIN_NOTE_WORD_COUNT
    is_supported = {
        DocumentType.INVOICE: is_bill or (billing_count >= 2 and not (result_count or dose_count)),
        DocumentType.LAB: result_count > 0 and not (is_bill and charge_count >= result_count),
        DocumentType.VACCINE: not (
            is_bill and (charge_count > 1 or DocumentType.INVOICE in titles)
        ),
        DocumentType.OTHER: find_note_title(rows) == "Estimate" or not is_bill or charge_count == 1,
    }
    title = next((kind for kind in titles if is_supported[kind]), None)
    is_summary = find_note_title(rows) == "Visit notes" and not _NOTE_WORDS.search(text)
    if title and not (is_summary and dose_count > max(result_count, 1)):
        return title
    if is_bill:
        return DocumentType.OTHER if _ESTIMATE.search(text) else DocumentType.INVOICE
    if dose_count > result_count and not (is_note and dose_count < 3):
        return DocumentType.VACCINE
    is_lab = result_count >= (_MIN_RESULT_COUNT_IN_NOTE if is_note else 3)
    return DocumentType.LAB if is_lab else DocumentType.OTHER


def choose_lab_title(items: Sequence[Item]) -> str:
    ids = {item.analyte_id for item in items if item.analyte_id}
    urine_ids = {analyte_id for analyte_id in ids if analyte_id.startswith("urine_")}
    if not ids or (urine_ids and urine_ids != ids):
        return "Lab results"
    if urine_ids:
        return "Urinalysis"
    if ids <= _THYROID_IDS:
        return "Thyroid test"
    if ids <= _BLOOD_COUNT_IDS:
        return "Blood count"
    return "Blood work" if len(ids & _BLOOD_COUNT_IDS) > 1 else "Blood chemistry"


def _get_headings(rows: Sequence[Row]) -> list[str]:
    """Return the short cells near the top that are no field or charge, the largest first."""
    cells = [
        cell
        for row in rows[:_HEADING_ROW_COUNT]
        for cell in row.cells
        if len(cell.words) <= _MAX_HEADING_WORD_COUNT
        and not ends_with_amount(row)
        and not _FIELD.match(cell.text)
    ]
    largest = max((cell.height for cell in cells if _classify_heading(cell.text)), default=0)
    return [cell.text for cell in sorted(cells, key=lambda cell: cell.height < 0.85 * largest)]


def _match_note_title(heading: str) -> str | None:
    return next((title for title, words in _NOTE_TITLES.items() if words.search(heading)), None)


def _classify_heading(heading: str) -> DocumentType | None:
    if _INVOICE_HEADING.search(heading) and _match_note_title(heading) != "Estimate":
        return DocumentType.INVOICE
    if VACCINE_WORDS.search(heading) and _VACCINE_HEADING.search(heading):
        return DocumentType.LAB if _TITER.search(heading) else DocumentType.VACCINE
    if _match_note_title(heading):
        return DocumentType.OTHER
    return DocumentType.LAB if _LAB_HEADING.search(heading) else None


def _count_distinct(words: re.Pattern[str], text: str) -> int:
    return len({word.lower() for word in words.findall(text)})
