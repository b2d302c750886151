from collections import Counter

import pytest

from pawlantern.clinical.context import Patient
from pawlantern.clinical.substances import (
    Verdict,
    find_substances,
    load_substance_groups,
    split_words,
)
from pawlantern.clinical.terms import Species


def find_names(text):
    return [match.substance.name for match in find_substances(text, None)]


@pytest.mark.parametrize(
    ("text", "species", "expected"),
    [
        ("lilies", Species.CAT, Verdict.TOXIC),
        ("lilies", Species.DOG, Verdict.CAUTION),
        ("lilies", None, Verdict.TOXIC),
        ("sugar-free gum", Species.DOG, Verdict.TOXIC),
        ("Advantix", Species.CAT, Verdict.TOXIC),
        ("carrots", Species.DOG, Verdict.HARMLESS),
    ],
)
def test_the_verdict_depends_on_the_species(text, species, expected):
    assert [match.verdict for match in find_substances(text, species)] == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a peace lily", "peace lilies"),
        ("lily of the valley", "lily of the valley"),
        ("sweet potatoes", "sweet potato"),
        ("grapefruit", "grapefruit"),
        ("grape tomatoes", "ripe tomato"),
        ("sugar free peanut butter", "sugar-free sweets"),
    ],
)
def test_the_longest_name_wins(text, expected):
    assert find_names(text) == [expected]


@pytest.mark.parametrize(
    "text", ["my chocolate lab", "pale gums", "on the coffee table", "a lump the size of a grape"]
)
def test_a_look_alike_is_not_a_substance(text):
    assert find_names(text) == []


def test_an_overlapping_name_takes_precedence_over_a_harmless_one():
    assert find_names("cooked chicken bones") == ["cooked bones"]


def test_a_name_does_not_span_a_comma():
    assert find_names("he ate chocolate, lab results are pending") == ["chocolate"]


@pytest.mark.parametrize("text", ["Tylenol", "PARACETAMOL", "calpol"])
def test_brand_and_regional_names_give_the_same_substance(text):
    assert find_names(text) == ["acetaminophen"]


def test_a_match_gives_the_span_of_the_owners_words():
    text = "He stole some M&M’s today"
    [match] = find_substances(text, Species.DOG)

    assert text[match.start : match.end] == "M&M’s"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("sago palm", "toxin-plant"), ("brownies", "toxin-chocolate"), ("rice", "harmless-ingestion")],
)
def test_a_match_names_the_triage_complaint(text, expected):
    assert find_substances(text, Species.DOG)[0].complaint == expected


def test_no_name_belongs_to_two_substances():
    name_counts = Counter(
        words
        for group in load_substance_groups()
        for names in group.substances
        for words in set(map(split_words, names))
    )

    assert [words for words, count in name_counts.items() if count > 1] == []


@pytest.mark.parametrize("species", Species)
def test_every_substance_has_a_statement_for_each_species(species):
    for group in load_substance_groups():
        for names in group.substances:
            [match] = find_substances(names[0], species)
            assert match.render_statements(Patient(species=species)), names[0]
