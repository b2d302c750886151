"""Decides a document's type and title."""

from collections.abc import Sequence

from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.extraction.vaccine_names import VACCINE_WORDS
from pawlantern.documents.layout import Row
from pawlantern.documents.reading import DocumentType, Item

_HEADING_ROW_COUNT = 12
_MAX_HEADING_WORD_COUNT = 7
_VETERINARY_WORDS = compile_words(
    r"veterinar\w+|vets?|canine|feline|species|breed|dvm|mrcvs|vaccin\w+|rabies|neuter\w*|spay\w*"
    r"|heartworm|dieren\w+|\w*tier(?:arzt|klinik|praxis)\w*|v[ée]t[ée]rinaire|microchip|patient"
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
_LAB_HEADING = compile_words(
    r"lab(?:oratory)?|results?|\w*chemistry|h\w{1,2}matology|urinalysis|panel|profile|analy[sz]er"
    r"|allergens?|allergy (?:test|screen)\w*"
)
_VACCINE_HEADING = compile_words(
    r"certificate|record|proof|history|card|passport|report|\w*pass|summary|status|log"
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


def is_food_label(text: str) -> bool:
    """A vet's diet sheet lists ingredients too, but it names a patient or an owner."""
    return bool(_FOOD_LABEL_WORDS.search(text)) and not _PATIENT_FIELD.search(text)


def find_note_title(rows: Sequence[Row]) -> str | None:
    """Return a title if a heading shows that the document is a note, a letter or an estimate."""
    headings = _get_headings(rows)
    return next(
        (title for title, words in _NOTE_TITLES.items() if any(map(words.search, headings))), None
    )


def has_vaccine_heading(rows: Sequence[Row]) -> bool:
    headings = _get_headings(rows)
    return any(VACCINE_WORDS.search(text) and _VACCINE_HEADING.search(text) for text in headings)


def classify_document(
    rows: Sequence[Row], *, charge_count: int, result_count: int, dose_count: int
) -> DocumentType:
    """Choose the type from the headings and from how much each extractor found."""
    headings = _get_headings(rows)
    billing_count = len({m.lower() for row in rows for m in _BILLING_WORDS.findall(row.text)})
    note_title = find_note_title(rows)
    if note_title not in (None, "Estimate") and charge_count == 1:
        return DocumentType.OTHER
    if charge_count and billing_count >= (1 if charge_count > result_count else 2):
        return DocumentType.OTHER if note_title == "Estimate" else DocumentType.INVOICE
    if note_title:
        return DocumentType.OTHER
    if has_vaccine_heading(rows) or dose_count > result_count:
        return DocumentType.VACCINE
    if result_count >= (1 if any(map(_LAB_HEADING.search, headings)) else 3):
        return DocumentType.LAB
    return DocumentType.OTHER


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
    cells = (cell for row in rows[:_HEADING_ROW_COUNT] for cell in row.cells)
    return [cell.text for cell in cells if len(cell.words) <= _MAX_HEADING_WORD_COUNT]
