"""The word lists of `data/pet_intake.yaml`."""

from functools import cache

from pawlantern.clinical.data_files import DataModel, load_entries


class WordList(DataModel):
    id: str
    # Comma-separated, lower case.
    words: str


@cache
def load_word_lists() -> dict[str, frozenset[str]]:
    return {
        word_list.id: frozenset(word.strip() for word in word_list.words.split(","))
        for word_list in load_entries("pet_intake.yaml", WordList)
    }


def get_words(list_id: str) -> frozenset[str]:
    return load_word_lists()[list_id]


@cache
def get_pattern(list_id: str) -> str:
    """Return a regular expression that matches any entry of the list, longest first."""
    entries = sorted(get_words(list_id), key=lambda entry: (-len(entry), entry))
    return rf"\b(?:{'|'.join(entries)})\b"
