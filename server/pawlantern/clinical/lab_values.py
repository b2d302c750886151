"""Common lab analytes: their printed names and a plain explanation of each."""

import re
import unicodedata
from functools import cache, lru_cache

from pydantic import Field
from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from pawlantern.clinical.data_files import DataModel, load_entries

_MIN_FUZZY_NAME_LENGTH = 7
_QUALIFIERS = re.compile(r"\b(serum|plasma|absolute|abs)\b", re.IGNORECASE)


class Analyte(DataModel):
    """`high` and `low` say what such a result can mean, and are None where it rarely matters."""

    id: str = Field(pattern=r"^[a-z0-9_]+$")
    name: str
    is_urine: bool = False
    aliases: tuple[str, ...] = ()
    description: str = Field(max_length=100)
    high: str | None = Field(default=None, max_length=100)
    low: str | None = Field(default=None, max_length=100)


@cache
def load_analytes() -> dict[str, Analyte]:
    return {analyte.id: analyte for analyte in load_entries("lab_analytes.yaml", Analyte)}


def get_analyte(analyte_id: str) -> Analyte | None:
    return load_analytes().get(analyte_id)


@lru_cache(maxsize=4096)
def find_analyte(printed_name: str, *, is_urine: bool = False) -> Analyte | None:
    """Return the analyte that a report calls `printed_name`, allowing one wrong letter.

    `is_urine` says that the name is in a urinalysis, where "Glucose" is urine glucose.
    """
    analytes = _index_analytes(is_urine)
    # In "ALT (SGPT)" either part names the analyte.
    keys = [_normalize_name(part) for part in (printed_name, *re.split(r"[(),]", printed_name))]
    for key in keys:
        if key in analytes:
            return analytes[key]
    if len(keys[0]) < _MIN_FUZZY_NAME_LENGTH:
        return None
    match = process.extractOne(keys[0], list(analytes), scorer=Levenshtein.distance, score_cutoff=1)
    return analytes[match[0]] if match else None


@cache
def _index_analytes(is_urine: bool) -> dict[str, Analyte]:
    index: dict[str, Analyte] = {}
    for analyte in load_analytes().values():
        if analyte.is_urine == is_urine:
            index |= {_normalize_name(name): analyte for name in (analyte.name, *analyte.aliases)}
        elif analyte.is_urine:
            index[_normalize_name(analyte.name)] = analyte
    return index


def _normalize_name(name: str) -> str:
    decomposed = unicodedata.normalize("NFKD", _QUALIFIERS.sub("", name).casefold())
    return re.sub(r"[^a-z0-9]", "", decomposed)
