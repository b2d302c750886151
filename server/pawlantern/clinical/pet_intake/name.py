"""Reads a pet's name."""

import re

from pawlantern.clinical.pet_intake.draft import MAX_NAME_LENGTH
from pawlantern.clinical.pet_intake.reader import CONSUMED, MessageReader
from pawlantern.clinical.pet_intake.vocabulary import get_pattern, get_words

WORD = r"[^\W\d_](?:[^\W_]|['-](?!s\b)(?=[^\W\d_]))*"
TITLE = r"(?:mr|mrs|ms|dr|sir|miss|lady|lord|little|big|baby|lil|st)\b\.? "
NAME_CUE = (
    r"(?<!my )\b(?:name(?:'?s| is| was|d(?: him| her| it)?| ?[:=-])|call(?:ed|ing)? (?:him|her|it)"
    r"|(?<!vet )(?<!i )(?<!we )called|goes by|answers to|spel(?:t|led)|name(?= \w))[ :]*[\"“']?"
)
# What can come before a name in the same phrase.
LEAD_IN = (
    r"(?:(?:hi|hello|hey|ok|okay|so|well|um+|yes|no|oh|actually|sorry|and|this is|that'?s|here'?s"
    r"|meet|it'?s|it is|s?he'?s|s?he is|i|we|i'd|want|like|would|to|add|adding|please|have|just"
    r"|got|had|i'?ve|we'?ve|adopted|rescued|found|meant?|my|our|new|little|baby"
    r"|sweet|old|is|for|pet|rescue)\b[ ]*)*"
)
# What can come after a name in the same phrase.
FOLLOWER = (
    r"(?=\s*$|'s\b| (?:is|was|has|the|a|an|who|and|he|she|hes|shes|weighs|turn\w+|just|will|here"
    r"|for|in|age|aged|born|dob|from|last|about|around|my|our|not|i|we|keeps|ate|yesterday|today"
    r"|black|white|brown|grey|gray|orange|ginger|yellow|chocolate|red|blue|mini|toy"
    r"|rescue|indoor)\b| \d)"
)
MAX_NAME_WORDS = 3
# Marks the position in the text at which an introduced name ended.
NAME_END = "\x02"


def read_introduced_name(reader: MessageReader) -> str | None:
    """Return the name that follows a cue such as "called", or a leading name such as Kitty."""
    match = reader.find(rf"{NAME_CUE}(?P<name>(?:{TITLE})?{WORD})")
    if not match or not (is_name_word(match["name"]) or is_descriptive(match["name"])):
        return None
    # Further words may be a breed, so they stay in the text until the breed has been read.
    reader.replace_span(*match.span(), CONSUMED + NAME_END)
    return match["name"]


def complete_name(reader: MessageReader, first_word: str) -> str:
    """Append the words that directly follow an introduced name and that nothing else explains."""
    match = reader.consume(rf"{NAME_END}((?: {WORD}){{0,2}})")
    words = [first_word]
    for word in match[1].split() if match else []:
        if not is_name_word(word) or word[0].isupper() != first_word[0].isupper():
            break
        words.append(word)
    return format_name(" ".join(words))


def read_descriptive_name(reader: MessageReader) -> str | None:
    """Return an opening word such as Kitty or Ginger, where it stands as a name."""
    match = reader.consume(
        rf"^(?:(?:hi|hello|hey)\W+)?(?:this is |meet |it'?s )?"
        rf"(?P<name>{TITLE}{get_pattern('descriptive-names')}|{get_pattern('descriptive-names')})"
        r"(?=\s*(?:$|[,.;:!\n(]|- |'s\b| (?:is|the)\b| \d\d?\b))"
    )
    return format_name(match["name"]) if match else None


def read_remaining_name(reader: MessageReader) -> str | None:
    """Return the likeliest name among the words that no other extractor has consumed."""
    reader.replace(r"\b(mr|mrs|ms|dr|st)\. ?", r"\1 ")
    reader.replace(rf"\b(?:i'?m|i am|my name is) {WORD}", CONSUMED)
    phrases = [phrase.strip(" '") for phrase in re.split(r"[^\w' -]|\s-\s?|-\s", reader.text)]
    candidates = [
        (index, name) for index, phrase in enumerate(phrases) if (name := find_name(phrase))
    ]
    capitalized_names = [name for _, name in candidates if name[0].isupper()]
    likely_names = [name for index, name in candidates if index == 0 or " " not in name]
    names = capitalized_names or likely_names or find_proper_nouns(reader)
    return format_name(names[0]) if names else None


def find_proper_nouns(reader: MessageReader) -> list[str]:
    """Return the capitalized words inside a sentence, other than places, dates and people."""
    words = re.finditer(r"\b([a-z]+) ([A-Z][a-z]+)\b", reader.text)
    return [
        match[2]
        for match in words
        if match[1] not in ("from", "in", "at", "on", "by", "the", "a", "an", "to", "of", "some")
        and is_name_word(match[2])
    ]


def find_name(phrase: str) -> str | None:
    for word_count in range(MAX_NAME_WORDS, 0, -1):
        pattern = rf"(?>{LEAD_IN})(?P<name>{WORD}(?: {WORD}){{{word_count - 1}}}){FOLLOWER}"
        match = re.match(pattern, phrase, re.IGNORECASE)
        if not match:
            continue
        name = match["name"]
        is_proper_noun = match.start("name") > 0 and name.istitle() and is_descriptive(name)
        if is_proper_noun or all(map(is_name_word, name.split())):
            return name
    return None


def is_descriptive(word: str) -> bool:
    return word.lower() in get_words("descriptive-names")


def is_name_word(word: str) -> bool:
    is_participle = len(word) > 6 and word.lower().endswith("ing") and not is_descriptive(word)
    non_names = get_words("non-names") | get_words("symptoms")
    return (
        len(word) <= MAX_NAME_LENGTH // (MAX_NAME_WORDS + 1)
        and not non_names.issuperset(word.lower().split("-"))
        and not is_participle
    )


def format_name(name: str) -> str:
    """Capitalize a name typed in one case. Mixed case (McFly) and initials (BJ) stay as typed."""
    if name.islower() or (name.isupper() and len(name) > 2 and not re.search(r"\d", name)):
        return " ".join(word.capitalize() for word in name.split())
    return name


def read_corrected_name(reader: MessageReader) -> str | None:
    """Return the name in "no, it's Mylo" or "I meant Mylo"."""
    match = reader.find(rf"\b(?:it'?s|it is|meant) ({WORD})(?:,? not {WORD})?\W*$")
    return format_name(match[1]) if match and is_name_word(match[1]) else None
