"""Matches printed lab units against a list, since OCR seldom reads µ, ^ or superscripts."""

import re
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

_UNITS = (
    *("mg/dL", "g/dL", "µg/dL", "ng/dL", "g/L", "mg/L", "µg/L", "ng/L", "ng/mL", "pg/mL", "µg/mL"),
    *("mmol/L", "µmol/L", "nmol/L", "pmol/L", "mEq/L", "mOsm/kg", "mmHg", "µkat/L", "L/L"),
    *("U/L", "IU/L", "U/mL", "IU/mL", "mIU/L", "µIU/mL", "kU/L", "kUA/L", "AU/mL", "EU/dL"),
    *("K/µL", "M/µL", "/µL", "cells/µL", "/HPF", "/LPF", "fL", "pg", "%", "s", "sec", "seconds"),
    *(
        "EAU",
        "EA units",
        "HERBU",
        "AU",
        "EU",
        "OD",
        "epg",
        "ratio",
        "per 100 WBC",
        "/100 WBC",
    ),
)
_POWER_OF_TEN = re.compile(r"([x×*]?)1[0o].{0,3}?(12|[369])/?([µuyp]{0,2})[l1i]", re.IGNORECASE)
# The analytes that are measured in picomoles. For any other, "pmol/L" is a misread "µmol/L".
_PICOMOLAR_ANALYTES = frozenset({"free_t4", "probnp", "cobalamin"})
_MICROGRAM_ANALYTES = frozenset({"sdma", "total_t4", "cortisol"})
_MIN_FUZZY_LENGTH = 4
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
    text = text.strip("()[].,:;_'‘’ ")
    key = _fold_unit(text)
    if power := _POWER_OF_TEN.fullmatch(text.replace("μ", "µ").replace(" ", "")):
        volume = "µL" if power[3] or power[2] in "36" else "L"
        return f"{'x' if power[1] else ''}10^{power[2]}/{volume}"
    if re.fullmatch(r"[\d.,/<>+-]*", text):
        return None
    if key == "s" and is_from_ocr:
        # A lone "s" from OCR is more often a misread 5 or a speck than seconds.
        return None
    if key in _UNITS_BY_KEY:
        return _UNITS_BY_KEY[key]
    if not is_from_ocr:
        is_unit = re.fullmatch(r"[^\W\d]{1,6}/[^\W\d]{1,4}", text) and key != "n/a"
        return text if is_unit else None
    repaired = key
    for mistake, replacement in _OCR_REPAIRS:
        repaired = re.sub(mistake, replacement, repaired)
    if unit := _UNITS_BY_KEY.get(repaired) or _UNITS_WITHOUT_SLASH.get(repaired):
        return unit
    if re.match(r"x1[0o]", key):
        return "x10^12/L" if "2" in key else "x10^9/L"
    if len(key) < _MIN_FUZZY_LENGTH or key[0].isdigit() or not re.search(r"/|mol|dl$", key):
        return None
    match = process.extractOne(
        repaired, list(_UNITS_BY_KEY), scorer=Levenshtein.distance, score_cutoff=len(key) // 3 + 1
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
