"""Reads a pet's species, sex and neuter status."""

from pawlantern.clinical.pet_intake.reader import UNSURE, MessageReader
from pawlantern.clinical.pet_intake.vocabulary import get_pattern
from pawlantern.clinical.terms import Sex, Species

MALE_NOUN = (
    r"\b(?:male|mael|boy|boi|lad|tom|tomcat|gentleman|fella|guy|dude|little man|old man)\b|♂"
)
FEMALE_NOUN = r"\b(?:female|fem|girl|girlie|gal|lass|bitch|queen|lady)\b|♀"
MALE_PRONOUN = r"\b(?:he|hes|him|his)\b"
FEMALE_PRONOUN = r"\b(?:she|shes|her|hers)\b"
# The abbreviations of veterinary records, such as "MN" for male neutered.
SEX_CODES = {
    r"m/?[nc]|n/?m|c/?m": (Sex.MALE, True),
    r"f/?[sn]|s/?f": (Sex.FEMALE, True),
    r"m/[ei]": (Sex.MALE, False),
    r"f/[ei]|fe": (Sex.FEMALE, False),
    r"m": (Sex.MALE, None),
    r"f": (Sex.FEMALE, None),
}

NEUTERED = (
    r"(?:neuter(?:ed|ing)?|spay(?:ed|ing)?|spey(?:ed)?|spaded?|castrat(?:ed|ion)|de-?sex(?:ed|ing)"
    r"|sterili[sz]ed|fixed|gelded|altered|snipped|(?:the|his|her) (?:snip|chop|op)"
    r"|(?:(?<=been )|(?<=not )|(?<='s )|(?<=all )|(?<=him )|(?<=her ))done)\b"
)
TESTICLES = r"(?:balls|bits|nuts|testicles|plums|(?:crown |family )?jewels)"
FILLER = r"(?:(?:yet|been|be|being|get|gets|getting|got|gotten|had|have|him|her|to|is|ever) ){0,4}"
NEUTER_UNSURE = (
    rf"{UNSURE} (?:(?:\w+ ){{1,3}}or )?(?:if|whether|about|on)\b[^,.;|]{{0,25}}?{NEUTERED}"
    rf"|{NEUTERED}(?: status)?[ :?=-]+{UNSURE}(?! (?:of|what|how|about|on))"
    rf"|\b(?:might|may|could) (?:not )?(?:be|have been) {NEUTERED}"
)
NOT_NEUTERED = (
    rf"(?:\b(?:not|never|isnt|hasnt|havent|wasnt|non|no)|n't)[ -]{FILLER}{NEUTERED}"
    rf"|\bun-?{NEUTERED}|{NEUTERED}(?: ?[:?=-] ?(?:no|n)| no| not yet)\b(?! [a-z])"
    rf"|{NEUTERED} ?[:?=] ?(?:no|not yet)\b"
    rf"|\b(?:getting|will|going|due|needs?|booked(?: in)?(?: for)?|scheduled(?: for)?|waiting"
    rf"|planning|yet|too young|before|being) {FILLER}(?:a |for )?{NEUTERED}"
    rf"|{NEUTERED} (?:is |appointment |appt )*(?:booked|scheduled|next|tomorrow|soon)"
    rf"|\b(?:intact|in tact|entire|pregnant|in (?:heat|season))\b"
    rf"|\b(?:still (?:has|got)|has(?: all)?) (?:his |both |all his )?{TESTICLES}"
)
IS_NEUTERED = (
    rf"\b(?:not|no longer) (?:intact|entire)\b|\b(?:no|lost his) {TESTICLES}"
    rf"|\b{TESTICLES} (?:are |were )?(?:off|gone|removed)"
)


def read_species(reader: MessageReader) -> Species | None:
    """Return the species that is named first, leaving out other pets and denials."""
    any_species = f"(?:{get_pattern('dog')}|{get_pattern('cat')})"
    reader.consume_all(
        r"\b(?:not|like|with|hates|loves|chases|of|(?<!add my )(?<!add our )other"
        r"|thinks s?he'?s|thinks s?he is) "
        rf"(?:(?:an?|our|my|the|other|\d+) )*{any_species}"
    )
    first_match = reader.find(any_species)
    dog_words = reader.consume_all(get_pattern("dog"))
    reader.consume_all(get_pattern("cat"))
    if first_match:
        return Species.DOG if first_match[0] in dog_words else Species.CAT
    if reader.find("[🐶🐕]"):
        return Species.DOG
    return Species.CAT if reader.find("[🐱🐈]") else None


def has_other_species(reader: MessageReader, is_species_asked: bool) -> bool:
    article = "" if is_species_asked else r"\b(?:an?|my|our|pet|old|the) "
    return bool(
        reader.find(get_pattern("other-species"))
        or reader.find(article + get_pattern("other-species-or-name"))
    )


def read_sex_code(reader: MessageReader) -> tuple[Sex | None, bool | None]:
    for pattern, sex_and_neutered in SEX_CODES.items():
        if reader.consume(rf"(?<![\w'.])(?:{pattern})(?![\w'])"):
            return sex_and_neutered
    return None, None


def read_stated_sex(reader: MessageReader) -> Sex | None:
    reader.consume_all(rf"\bnot (?:an? )?(?:{MALE_NOUN}|{FEMALE_NOUN})")
    # "Tom" and "bitch" stay in the text, because they also name the species.
    sex = compare_counts(reader, MALE_NOUN, FEMALE_NOUN)
    reader.consume_all(rf"(?!tom|queen|bitch)(?:{MALE_NOUN}|{FEMALE_NOUN})")
    return sex


def infer_sex(reader: MessageReader) -> Sex | None:
    """Return the sex that pronouns imply, or else the word for neutering."""
    return compare_counts(reader, MALE_PRONOUN, FEMALE_PRONOUN) or compare_counts(
        reader, rf"castrat|\b{TESTICLES}\b", r"sp[ae]y(?!ed or|/)|spade|pregnant|in (?:heat|season)"
    )


def compare_counts(reader: MessageReader, male_pattern: str, female_pattern: str) -> Sex | None:
    male_count, female_count = reader.count(male_pattern), reader.count(female_pattern)
    if male_count == female_count:
        return None
    return Sex.MALE if male_count > female_count else Sex.FEMALE


def read_neutered(reader: MessageReader) -> bool | None:
    if reader.consume(IS_NEUTERED):
        return True
    if reader.consume(NOT_NEUTERED):
        return False
    return True if reader.consume_all(rf"\b{NEUTERED}") else None
