"""Statements in the data files: which patients they apply to, and how they name the pet."""

import re
from collections.abc import Iterable
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, model_validator

from pawlantern.clinical.answers import Statement, StatementTone
from pawlantern.clinical.breeds import BreedGroup, find_breed
from pawlantern.clinical.context import Patient
from pawlantern.clinical.data_files import DataModel
from pawlantern.clinical.literature import PublicationId, load_publications
from pawlantern.clinical.terms import Sex, Species

PLACEHOLDER = re.compile(r"\{(\w*)\}")
SENTENCE_START = re.compile(r"(^|[.?!] )$")
SENIOR_AGE_MONTHS = {Species.DOG: 9 * 12, Species.CAT: 11 * 12}


def get_placeholder_values(patient: Patient) -> dict[str, str]:
    """Return the value of each placeholder.

    `{they}` is the pet's name when the sex is unknown, so it always takes a singular verb.
    """
    species = str(patient.species or "pet")
    name = patient.name or f"your {species}"
    they, them, their = {
        Sex.MALE: ("he", "him", "his"),
        Sex.FEMALE: ("she", "her", "her"),
        Sex.UNKNOWN: (name, "them", "their"),
    }[patient.sex]
    return {"name": name, "they": they, "them": them, "their": their, "species": species}


def fill_placeholders(text: str, patient: Patient) -> str:
    """Replace the placeholders in `text`, capitalizing those that start a sentence."""
    values = get_placeholder_values(patient)

    def get_replacement(match: re.Match[str]) -> str:
        value = values[match[1]]
        starts_sentence = SENTENCE_START.search(text[: match.start()])
        return value[0].upper() + value[1:] if starts_sentence else value

    return PLACEHOLDER.sub(get_replacement, text)


def check_placeholders(text: str) -> str:
    unknown_names = set(PLACEHOLDER.findall(text)) - set(get_placeholder_values(Patient()))
    if unknown_names:
        raise ValueError(f"text {text!r} has unknown placeholders {sorted(unknown_names)}")
    return text


Template = Annotated[str, AfterValidator(check_placeholders)]


class KnownCondition(StrEnum):
    ADDISONS = "addisons"
    AIRWAY = "airway"
    ARTHRITIS = "arthritis"
    DIABETES = "diabetes"
    EPILEPSY = "epilepsy"
    HEART = "heart"
    KIDNEY = "kidney"
    LIVER = "liver"
    PANCREATITIS = "pancreatitis"
    THYROID = "thyroid"
    URINARY = "urinary"


# Searched, ignoring case, in the free-text conditions of a profile.
CONDITION_PATTERNS = {
    KnownCondition.ADDISONS: r"addison|hypoadreno",
    KnownCondition.AIRWAY: r"asthma|bronchitis|trachea|\bboas\b|laryngeal",
    KnownCondition.ARTHRITIS: r"arthrit|dysplasia|\bdjd\b",
    KnownCondition.DIABETES: r"diabet(?!es insipidus)|insulin\b",
    KnownCondition.EPILEPSY: r"epilep|seizure|\bfits\b",
    KnownCondition.HEART: r"\bheart\b|cardi[ao]|murmur|mitral|\b(chf|hcm|dcm|m?mvd)\b",
    KnownCondition.KIDNEY: r"kidney|\brenal|\b(ckd|crf|pkd)\b",
    KnownCondition.LIVER: r"\bliver|hepat|shunt",
    KnownCondition.PANCREATITIS: r"pancreatitis",
    KnownCondition.THYROID: r"thyroid",
    KnownCondition.URINARY: r"urinary|urethra|\bbladder|cystitis|crystals|\b(flutd|fic|utis?)\b",
}


def has_condition(patient: Patient, condition: KnownCondition) -> bool:
    pattern = CONDITION_PATTERNS[condition]
    return any(re.search(pattern, text, re.IGNORECASE) for text in patient.conditions)


def is_senior(patient: Patient) -> bool:
    if patient.species is None or patient.age_months is None:
        return False
    return patient.age_months >= SENIOR_AGE_MONTHS[patient.species]


class PatientCondition(DataModel):
    """A test of a patient. Every key that is set must match, and an unknown value never does.

    `breed_groups` and `conditions` match when the patient has any one of those listed.
    """

    species: Species | None = None
    sex: Sex | None = None
    neutered: bool | None = None
    senior: bool | None = None
    min_age_months: int | None = None
    under_age_months: int | None = None
    breed_groups: tuple[BreedGroup, ...] = ()
    conditions: tuple[KnownCondition, ...] = ()

    def matches(self, patient: Patient) -> bool:
        age = patient.age_months
        return (
            self.species in (None, patient.species)
            and self.sex in (None, patient.sex)
            and self.neutered in (None, patient.neutered)
            and self.senior in (None, is_senior(patient))
            and (self.min_age_months is None or (age is not None and age >= self.min_age_months))
            and (self.under_age_months is None or (age is not None and age < self.under_age_months))
            and (not self.conditions or any(has_condition(patient, c) for c in self.conditions))
            and (not self.breed_groups or self.matches_breed(patient))
        )

    def matches_breed(self, patient: Patient) -> bool:
        breed = find_breed(patient.breed, patient.species)
        return breed is not None and any(group in breed.groups for group in self.breed_groups)


class DataStatement(DataModel):
    """A statement in YAML: a string, or a mapping in which `do: X` means `text: X, tone: do`."""

    text: Template
    sources: tuple[PublicationId, ...] = ()
    tone: StatementTone = StatementTone.NEUTRAL
    when: PatientCondition = PatientCondition()

    @model_validator(mode="before")
    @classmethod
    def expand_shorthand(cls, value: object) -> object:
        if isinstance(value, str):
            return {"text": value}
        if isinstance(value, dict):
            for tone in StatementTone:
                if tone in value:
                    other_fields = {key: item for key, item in value.items() if key != tone}
                    return {"text": value[tone], "tone": tone, **other_fields}
        return value


def render_statements(
    statements: Iterable[DataStatement], patient: Patient
) -> tuple[Statement, ...]:
    """Render the statements that apply to `patient`, citing only sources about its species."""
    return tuple(
        Statement(
            fill_placeholders(statement.text, patient),
            tuple(
                source
                for source in statement.sources
                if patient.species in (None, *load_publications()[source].species)
            ),
            statement.tone,
        )
        for statement in statements
        if statement.when.matches(patient)
    )
