import pytest

from pawlantern.clinical.triage.patterns import MatchIndex, parse_pattern
from pawlantern.clinical.triage.rule_data import collect_words
from pawlantern.clinical.triage.spelling import correct_spelling
from pawlantern.clinical.triage.tokens import tokenize_text


def has_match(pattern, text):
    index = MatchIndex(tokenize_text(text))
    for position, token in enumerate(index.tokens):
        index.add_match(token.word, (position,))
    return bool(index.find_matches([parse_pattern(pattern)]))


@pytest.mark.parametrize(
    ("pattern", "text", "expected"),
    [
        ("gums are/look pale", "Gums look pale", True),
        ("gums are very? pale", "gums are pale", True),
        ("gums pale", "gums are pale", False),
        ("ate .. sock", "ate my old sock", True),
        ("ate .. sock", "ate dinner, found sock", False),
        ("ate ... sock", "ate something, maybe a sock", True),
        ("ate ... sock", "ate dinner. A sock", False),
        ("belly + swollen", "swollen and sore belly", True),
        ("belly + swollen", "belly is soft but face is swollen", False),
    ],
)
def test_pattern_matches_as_its_syntax_specifies(pattern, text, expected):
    assert has_match(pattern, text) is expected


@pytest.mark.parametrize("pattern", ["", "very? pale", "ate .."])
def test_malformed_pattern_is_rejected(pattern):
    with pytest.raises(ValueError, match="must start with a required word"):
        parse_pattern(pattern)


def test_undefined_concept_is_rejected():
    with pytest.raises(ValueError, match="BELY"):
        collect_words([parse_pattern("BELY swollen")], {"BELLY"})


@pytest.mark.parametrize("text", ["can't", "can’t", "cant", "CANNOT"])
def test_spellings_of_a_contraction_give_the_same_words(text):
    assert [token.word for token in tokenize_text(text)] == ["can", "not"]


@pytest.mark.parametrize(("word", "expected"), [("siezure", "seizure"), ("colapsed", "collapsed")])
def test_misspelled_word_is_corrected(word, expected):
    assert correct_spelling(word) == expected


@pytest.mark.parametrize("word", ["boat", "sizing", "cooking"])
def test_english_word_near_a_red_flag_is_unchanged(word):
    assert correct_spelling(word) == word
