"""Loading and validation of the reviewable data files in `clinical/data`."""

from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ConfigDict, TypeAdapter

DATA_DIRECTORY = Path(__file__).parent / "data"


class DataModel(BaseModel):
    """An entry of a data file. An unknown key is an error, so that a typo cannot hide content."""

    model_config = ConfigDict(extra="forbid", frozen=True)


EntryT = TypeVar("EntryT", bound=BaseModel)


def load_entries(pattern: str, entry_type: type[EntryT]) -> list[EntryT]:
    """Validate the YAML lists in the files that match the glob `pattern`, in file name order."""
    adapter = TypeAdapter(list[entry_type])  # type: ignore[valid-type]
    entries: list[EntryT] = []
    for path in sorted(DATA_DIRECTORY.glob(pattern)):
        entries += adapter.validate_python(yaml.load(path.read_bytes(), yaml.CSafeLoader))
    return entries
