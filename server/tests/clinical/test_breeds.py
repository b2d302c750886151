from collections import Counter

import pytest

from pawlantern.clinical.breeds import (
    find_breed,
    find_breed_matches,
    get_risk_statements,
    load_breeds,
    load_risk_notes,
    normalize_name,
)
from pawlantern.clinical.literature import load_publications
from pawlantern.clinical.protocols import load_protocols
from pawlantern.clinical.terms import Species


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("lab mix", "Labrador Retriever"),
        ("9 wk old frenchie", "French Bulldog"),
        ("JRT", "Jack Russell Terrier"),
        ("a GSD, 4 years", "German Shepherd"),
        ("DSH", "Domestic Shorthair"),
        ("shih-tzu", "Shih Tzu"),
        ("pitbull", "American Pit Bull Terrier"),
        ("St. Bernard", "Saint Bernard"),
        ("bichon frisé", "Bichon Frise"),
        ("two beagles", "Beagle"),
    ],
)
def test_breed_is_found_by_the_name_that_owners_type(text, expected):
    assert find_breed(text).name == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("border collie", "Border Collie"), ("siberian husky", "Siberian Husky")],
)
def test_longest_name_wins(text, expected):
    assert [match.breed.name for match in find_breed_matches(text)] == [expected]


@pytest.mark.parametrize("text", [None, "", "a mutt", "she is in labor"])
def test_text_without_a_breed_has_no_match(text):
    assert find_breed(text) is None


def test_breed_of_another_species_is_ignored():
    assert find_breed("Persian", Species.DOG) is None


def test_matches_give_the_span_of_each_breed_in_a_cross():
    text = "Max is a lab x Border Collie"

    names = [text[match.start : match.end] for match in find_breed_matches(text)]

    assert names == ["lab", "Border Collie"]


def test_no_alias_names_two_breeds():
    alias_counts = Counter(
        alias
        for breed in load_breeds().values()
        for alias in {normalize_name(name) for name in (breed.name, *breed.aliases)}
    )

    assert [alias for alias, count in alias_counts.items() if count > 1] == []


def test_risk_statements_are_limited_to_the_complaint():
    statements = get_risk_statements(find_breed("beagle"), "ear-infection")

    assert [entry.text for entry in statements] == ["Beagles are prone to ear inflammation."]


def test_risk_notes_link_to_existing_protocols():
    complaints = {complaint for note in load_risk_notes() for complaint in note.complaints}

    assert complaints <= set(load_protocols())


def test_risk_notes_cite_sources_about_the_breeds_species():
    mismatches = [
        (breed_name, source)
        for note in load_risk_notes()
        for breed_name in note.breeds
        for source in note.sources
        if load_breeds()[breed_name].species not in load_publications()[source].species
    ]

    assert mismatches == []
