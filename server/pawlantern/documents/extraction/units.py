"""Matches printed lab units against a list, since OCR seldom reads µ, ^ or superscripts."""

import re
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

PER_FIELD = re.compile(r"(?i)[hl]pf")
_UNITS = (
    *("mg/dL", "g/dL", "µg/dL", "ng/dL", "g/L", "mg/L", "µg/L", "ng/L", "ng/mL", "pg/mL", "µg/mL"),
    *("mmol/L", "µmol/L", "nmol/L", "pmol/L", "mEq/L", "mOsm/kg", "mmHg", "µkat/L", "L/L"),
    *("U/L", "IU/L", "U/mL", "IU/mL", "mIU/L", "µIU/mL", "kU/L", "kUA/L", "AU/mL", "EU/dL"),
    *("K/µL", "M/µL", "/µL", "cells/µL", "/HPF", "/LPF", "fL", "pg", "%", "s", "sec", "seconds"),
    *("mmol/kg", "kPa", "mU/L", "µU/mL", "%PCV", "mg/g", "ratio", "per 100 WBC", "/100 WBC"),
    *("WBC/HPF", "RBC/HPF", "cells/HPF", "HPF", "LPF", "per HPF", "per LPF", "epg", "eggs/g"),
    *("EAU", "EA units", "HERBU", "AU", "EU", "OD"),
)
# Billions and trillions a liter.
_CASE_SENSITIVE_UNITS = ("G/L", "G/l", "T/L", "T/l")
# Anything per volume, mass, time or microscope field.
_UNLISTED_UNIT = re.compile(
    r"(?i)(?:[^\W\d]{0,9}/|per )(?:[mdµμuc]{0,2}l|[km]?g|m?mol|mm3|[hl]pf|field|min|h|hr|day)"
)
_POWER_OF_TEN = re.compile(r"([x×*]?)1[0o].{0,3}?(12|[369])/?([µuyp]{0,2})[l1i|]", re.IGNORECASE)
# The analytes that are measured in picomoles. For any other, "pmol/L" is a misread "µmol/L".
_PICOMOLAR_ANALYTES = frozenset({"free_t4", "probnp", "cobalamin", "insulin"})
_MICROGRAM_ANALYTES = frozenset({"sdma", "total_t4", "cortisol", "iron"})
_MIN_FUZZY_LENGTH = 4
_PUNCTUATION = "()[].,:;_'‘’ "
# Applied in order to a folded unit: a misread µ, a dropped µ, V for U, and a dropped "/L".
_OCR_REPAIRS = (
    (r"(?:^|(?<=/))[pyjh]{1,2}u?(?=g|mol|l$)", "u"),
    (r"^([km])/.?l$", r"\1/ul"),
    (r"^(l?)u?v(?=u?[/l]l$)u?", r"\1u"),
    (r"mol$", "mol/l"),
)


def _fold_unit(text: str) -> str:
    return re.sub(r"[1i|!]", "l", re.sub(r"[µμ]|mc(?=g)", "u", text.lower().replace(" ", "")))


_UNITS_BY_KEY = {_fold_unit(unit): unit for unit in _UNITS}
_UNITS_WITHOUT_SLASH = {
    key.replace("/", filler): unit
    for key, unit in _UNITS_BY_KEY.items()
    for filler in ("", "l")
    if "/" in key
}


@lru_cache(maxsize=4096)
def match_unit(text: str, *, is_from_ocr: bool) -> str | None:
    """Return the standard spelling of the unit `text`, or None if it is not a unit."""
    text = text.strip(_PUNCTUATION)
    if unit := match_listed_unit(text, is_from_ocr=is_from_ocr):
        return unit
    if is_from_ocr:
        return _guess_unit(text)
    return text.replace("μ", "µ") if _UNLISTED_UNIT.fullmatch(text) else None


def match_listed_unit(text: str, *, is_from_ocr: bool) -> str | None:
    """Like `match_unit`, but only for a listed unit, allowing for OCR's usual mistakes."""
    text = text.strip(_PUNCTUATION)
    key = _fold_unit(text)
    # A lone "s" from OCR is more often a misread 5 or a speck than seconds.
    if re.fullmatch(r"[\d.,<>+ -]*|\d{1,2}/\d+", text) or (key == "s" and is_from_ocr):
        return None
    if power := _POWER_OF_TEN.fullmatch(text.replace("μ", "µ").replace(" ", "")):
        volume = "µL" if power[3] or power[2] in "36" else "L"
        return f"{'x' if power[1] else ''}10^{power[2]}/{volume}"
    if text in _CASE_SENSITIVE_UNITS:
        return text
    if key in _UNITS_BY_KEY or not is_from_ocr:
        return _UNITS_BY_KEY.get(key)
    repaired = _repair_key(key)
    return _UNITS_BY_KEY.get(repaired) or _UNITS_WITHOUT_SLASH.get(repaired)


def is_guessed_unit(text: str) -> bool:
    """Tell whether the OCR output `text`, which may start with a value, only resembles a unit."""
    unit_text = re.sub(r"^[<>]?[\d.,]+(?=[a-zA-Z%/µ])", "", text)
    return not any(match_listed_unit(part, is_from_ocr=True) for part in (text, unit_text))


def _repair_key(key: str) -> str:
    for mistake, replacement in _OCR_REPAIRS:
        key = re.sub(mistake, replacement, key)
    return key


def _guess_unit(text: str) -> str | None:
    key = _fold_unit(text)
    if re.match(r"x[1l][0o]", key):
        return "x10^12/L" if "2" in key else "x10^9/L"
    is_unit_like = re.search(r"/|mol|dl$", key) and not text[0].isdigit()
    if len(key) < _MIN_FUZZY_LENGTH or not is_unit_like:
        return None
    match = process.extractOne(
        _repair_key(key),
        list(_UNITS_BY_KEY),
        scorer=Levenshtein.distance,
        score_cutoff=len(key) // 3 + 1,
    )
    return _UNITS_BY_KEY[match[0]] if match else None


def correct_unit_prefix(unit: str, analyte_id: str | None, value: float) -> str:
    """Undo OCR's reading of µ as another prefix, where the analyte leaves no doubt."""
    if unit == "pmol/L" and analyte_id not in _PICOMOLAR_ANALYTES:
        return "µmol/L"
    if unit == "mmol/L" and analyte_id in ("creatinine", "bilirubin") and value >= 2:
        return "µmol/L"
    if unit.endswith("g/dL") and analyte_id in _MICROGRAM_ANALYTES:
        return "µg/dL"
    if unit.endswith("g/mL") and analyte_id == "phenobarbital":
        return "µg/mL"
    if analyte_id == "hematocrit" and unit.endswith("L"):
        return "L/L"
    if unit == "x10^9/L" and analyte_id == "rbc":
        return "x10^12/L"
    return unit
