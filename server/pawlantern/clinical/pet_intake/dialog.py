"""One turn of the add-pet dialog."""

from datetime import date

from pawlantern.clinical.context import Patient
from pawlantern.clinical.pet_intake.breed import MIXED_BREED
from pawlantern.clinical.pet_intake.draft import IntakeField, IntakeResult, PetDraft, Question
from pawlantern.clinical.pet_intake.extraction import Extraction
from pawlantern.clinical.pet_intake.reader import MessageReader
from pawlantern.clinical.terms import Sex, Species, WeightUnit
from pawlantern.clinical.wording import fill_placeholders

NOT_SURE = "Not sure"
REQUIRED_FIELDS = (IntakeField.NAME, IntakeField.SPECIES)
UNIT_NAMES = {WeightUnit.KG: "kilograms", WeightUnit.LB: "pounds"}
OTHER_SPECIES_REPLY = (
    "I’m sorry, I only know about dogs and cats, and advice meant for them could harm another "
    "animal. A vet who treats that species is the best person to ask. If you have a dog or a cat "
    "too, tell me their name."
)
COMPLETE_REPLY = "That’s everything I need. Check the details, then save {name}’s profile."


def update_draft(
    text: str, draft: PetDraft | None, today: date, weight_unit: WeightUnit
) -> IntakeResult:
    """Return a copy of `draft` with what `text` states, and the next question."""
    previous_draft = draft or PetDraft()
    draft = previous_draft.model_copy(deep=True)
    extraction = Extraction(MessageReader(text), draft, today, weight_unit)
    extraction.apply_message()
    if extraction.is_other_species:
        return IntakeResult(PetDraft(asked_field=IntakeField.NAME), OTHER_SPECIES_REPLY, [], False)

    patient = Patient(name=draft.name, species=draft.species, sex=draft.sex or Sex.UNKNOWN)
    if extraction.queries:
        question, opening = extraction.queries[0], ""
    elif missing_field := find_missing_field(draft):
        question = build_question(missing_field, draft, weight_unit)
        opening = choose_opening(previous_draft, draft)
    else:
        draft.asked_field = None
        return IntakeResult(draft, fill_placeholders(COMPLETE_REPLY, patient), [], True)
    draft.asked_field = question.intake_field
    reply_text = fill_placeholders(opening + question.text, patient)
    return IntakeResult(draft, reply_text, question.options, False)


def find_missing_field(draft: PetDraft) -> IntakeField | None:
    for intake_field in IntakeField:
        is_skipped = intake_field in draft.skipped_fields and intake_field not in REQUIRED_FIELDS
        if not draft.has_value(intake_field) and not is_skipped:
            return intake_field
    return None


def choose_opening(previous_draft: PetDraft, draft: PetDraft) -> str:
    if draft.name and not previous_draft.name:
        return "Lovely to meet {name}. "
    if draft == previous_draft:
        return "I didn’t catch that. " if draft.asked_field else ""
    if draft.asked_field in draft.skipped_fields and draft.asked_field not in REQUIRED_FIELDS:
        return "Okay. "
    return "Got it. "


def build_question(intake_field: IntakeField, draft: PetDraft, unit: WeightUnit) -> Question:
    neutered = {Sex.MALE: "neutered", Sex.FEMALE: "spayed"}.get(
        draft.sex or Sex.UNKNOWN, "spayed or neutered"
    )
    most_common_breed = (
        "Domestic Shorthair" if draft.species is Species.CAT else "Labrador Retriever"
    )
    text, options = {
        IntakeField.NAME: ("What’s your {species}’s name?", []),
        IntakeField.SPECIES: ("Is {name} a dog or a cat?", ["Dog", "Cat"]),
        IntakeField.BREED: ("What breed is {name}?", [most_common_breed, MIXED_BREED, NOT_SURE]),
        IntakeField.AGE: ("How old is {name}? A birth date or a rough age is fine.", [NOT_SURE]),
        IntakeField.SEX: ("Is {name} male or female?", ["Male", "Female", NOT_SURE]),
        IntakeField.NEUTERED: (f"Has {{they}} been {neutered}?", ["Yes", "No", NOT_SURE]),
        IntakeField.WEIGHT: (
            f"About how much does {{name}} weigh, in {UNIT_NAMES[unit]}?",
            [NOT_SURE],
        ),
        IntakeField.ALLERGIES: (
            "Does {name} have any allergies, such as to a food or a medicine? If so, to what?",
            ["None", NOT_SURE],
        ),
        IntakeField.CONDITIONS: (
            "Does {they} have any ongoing conditions, such as diabetes or arthritis? If so, which?",
            ["None", NOT_SURE],
        ),
    }[intake_field]
    return Question(intake_field, text, options)
