"""Reads a pet's breed, including mixes and misspelled names."""

import re

from rapidfuzz import process
from rapidfuzz.distance import OSA

from pawlantern.clinical.breeds import (
    Breed,
    find_breed,
    find_breed_matches,
    index_breeds_by_alias,
    normalize_name,
)
from pawlantern.clinical.pet_intake.draft import MAX_NAME_LENGTH
from pawlantern.clinical.pet_intake.name import is_name_word
from pawlantern.clinical.pet_intake.reader import MessageReader
from pawlantern.clinical.pet_intake.vocabulary import get_pattern
from pawlantern.clinical.terms import Species

MIXED_BREED = "Mixed breed"
MIX = r"\b(?:mix(?:ed)?(?:[ -]?breed)?|cross(?:[ -]?bre[ae]?d)?|mutt|mongrel|heinz(?: 57)?)\b"
MIX_AFTER_BREED = r"\| ?(?:x|cross|mix)\b|\b(?:half|part|mostly|x) ?\|"
# Precedes a breed that is denied, that the pet is mistaken for, or that an earlier pet was.
OTHER_BREED_PREFIX = (
    r"\b(?:not|mistaken for|(?:old|last|previous) (?:dog|cat) was"
    r"|(?:everyone|people) thinks? \w+(?:'s| is)) (?:an? )?$"
)
MIN_MISSPELLING_LENGTH = 7


def read_breeds(reader: MessageReader) -> list[Breed]:
    """Return up to two breeds of one species, leaving out a denied breed."""
    correct_breed_spelling(reader)
    breeds: list[Breed] = []
    for match in reversed(find_breed_matches(reader.text)):
        is_denied = re.search(OTHER_BREED_PREFIX, reader.text[: match.start], re.IGNORECASE)
        reader.replace_span(match.start, match.end)
        if not is_denied:
            breeds.insert(0, match.breed)
    for word in reader.consume_all(get_pattern("dog-types")):
        name = "German Shepherd" if word.lower().startswith("shep") else word.title()
        if not breeds or reader.find(rf"{MIX}|{MIX_AFTER_BREED}|\| ?/ ?\|"):
            breeds.append(find_breed(name) or Breed(name=name, species=Species.DOG))
    return [breed for breed in dict.fromkeys(breeds) if breed.species is breeds[0].species][:2]


def correct_breed_spelling(reader: MessageReader) -> None:
    """Replace each word, or pair of words, that is one or two edits from a long breed name."""
    for pattern in (r"\b(?=([a-z]+ [a-z]+)\b)", r"\b(?=([a-z]+)\b)"):
        exact_matches = find_breed_matches(reader.text)
        for match in reversed(list(re.finditer(pattern, reader.text, re.IGNORECASE))):
            start, end = match.span(1)
            # "Scottish" in "Scottish Fold" is not a misspelled "Scottie".
            if any(exact.start <= start and end <= exact.end for exact in exact_matches):
                continue
            # A name such as Collin or Maltey usually opens the message.
            is_opening_word = start == 0 and " " not in match[1] and end < len(reader.text)
            if reader.text[start:end] == match[1] and not is_opening_word:
                reader.replace_span(start, end, find_misspelled_alias(match[1]) or match[1])


def find_misspelled_alias(phrase: str) -> str | None:
    key = normalize_name(phrase)
    if len(key) < MIN_MISSPELLING_LENGTH or not all(map(is_breed_word, phrase.split())):
        return None
    result = process.extractOne(
        key, list(index_breeds_by_alias()), scorer=OSA.distance, score_cutoff=1 + (len(key) >= 8)
    )
    return result[0] if result and result[1] > 0 and result[0][0] == key[0] else None


def is_breed_word(word: str) -> bool:
    return len(word) > 2 and (is_name_word(word) or word.lower() in ("golden", "blue", "great"))


def format_breed(reader: MessageReader, breeds: list[Breed], species: Species | None) -> str | None:
    """Return the profile's breed text, as in "Beagle", "Beagle mix" or "Pug and Beagle mix"."""
    is_mix = bool(reader.find(MIX) or (breeds and reader.find(MIX_AFTER_BREED)))
    names = [breed.name for breed in breeds if species in (None, breed.species)]
    if not names:
        return MIXED_BREED if is_mix else None
    suffix = " mix" if is_mix or len(names) > 1 else ""
    return (" and ".join(names) + suffix)[:MAX_NAME_LENGTH]


def read_unlisted_breed(reader: MessageReader) -> str | None:
    """Return a short reply to the breed question that names no breed in the list."""
    match = reader.find(r"^(?:(?:s?he|it)(?:'?s| is) )?(?:an? )?([^\W\d_][\w' -]{2,40})[.! ]*$")
    if not match or reader.find(r"\b(?:dog|puppy|cat|kitten)\W*$"):
        return None
    if not all(map(is_name_word, match[1].split())):
        return None
    return match[1].strip().title()
