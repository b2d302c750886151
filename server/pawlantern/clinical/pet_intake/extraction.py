"""Applies everything that one message states to a draft."""

from dataclasses import dataclass, field
from datetime import date

from pawlantern.clinical.breeds import find_breed
from pawlantern.clinical.pet_intake import age, breed, health, name, traits, weight
from pawlantern.clinical.pet_intake.draft import IntakeField, PetDraft, Question
from pawlantern.clinical.pet_intake.reader import NUMBER, UNSURE, MessageReader
from pawlantern.clinical.terms import Species, WeightUnit

YES = r"^\W*(?:yes|yeah|yea|yep|yup|y|sure|correct|of course|s?he (?:is|has)(?: been)?\W*$)\b"
NO = r"^\W*(?:no|nope|nah|n|not yet|s?he(?:'s| is| has)? ?(?:not|n't)\W*$)\b"
NONE = (
    r"^\W*(?:no(?! idea| clue)|none|nope|nah|nothing|n/?a|not that|not really|all good"
    r"|(?:s?he(?:'s| is) )?(?:healthy|fine)|s?he (?:doesn'?t|does not|has no))\b"
)
CORRECTION = r"^\W*(?:no|nope|actually|sorry|oops|wait|i meant?|correction)\b"
SKIP = rf"{UNSURE}|^\W*(?:skip|pass|later|next|\?+|never weighed)(?!\w)"
LIST_FIELDS = (IntakeField.ALLERGIES, IntakeField.CONDITIONS)
UNSURE_SUBJECTS = {
    IntakeField.BREED: r"breed|kind|mix",
    IntakeField.AGE: r"age|old|birthday",
    IntakeField.SEX: r"sex|gender|boy or (?:a )?girl|male or female|girl or (?:a )?boy",
    IntakeField.WEIGHT: r"weigh\w*|heavy",
}


@dataclass
class Extraction:
    """Reads one message. The order of the steps matters: the name is what the others leave."""

    reader: MessageReader
    draft: PetDraft
    today: date
    weight_unit: WeightUnit
    # Questions about values that were ambiguous or implausible, and so were not stored.
    queries: list[Question] = field(default_factory=list)
    is_other_species: bool = False

    def apply_message(self) -> None:
        initial_draft = self.draft.model_copy(deep=True)
        is_correction = bool(self.reader.find(CORRECTION))
        original_reader = MessageReader(self.reader.text)

        self.reader.correct_keywords()
        inferred_sex = traits.infer_sex(self.reader)
        leading_name = name.read_descriptive_name(self.reader) if self.is_name_expected else None
        introduced_name = name.read_introduced_name(self.reader)
        self.reader.normalize_numbers()
        self.read_unknowns()
        self.read_health()
        self.read_traits()
        self.read_measurements(is_correction)

        if introduced_name:
            self.draft.name = name.complete_name(self.reader, introduced_name)
        elif leading_name:
            self.draft.name = leading_name
        elif self.draft == initial_draft and not self.queries and not self.is_other_species:
            self.read_direct_reply(original_reader, is_correction)
        elif self.draft.name is None:
            self.draft.name = name.read_remaining_name(self.reader)
        self.draft.sex = self.draft.sex or inferred_sex

    @property
    def is_name_expected(self) -> bool:
        return self.draft.name is None and self.draft.asked_field in (None, IntakeField.NAME)

    def skip_field(self, intake_field: IntakeField) -> None:
        if intake_field not in self.draft.skipped_fields:
            self.draft.skipped_fields.append(intake_field)

    def add_query(self, query: Question | None) -> None:
        if query:
            self.queries.append(query)

    def read_unknowns(self) -> None:
        if self.reader.consume(traits.NEUTER_UNSURE):
            self.skip_field(IntakeField.NEUTERED)
        for intake_field, subject in UNSURE_SUBJECTS.items():
            if self.reader.consume(
                rf"{UNSURE}(?: [a-z']+){{0,4}}? (?:{subject})\b|\b(?:{subject})(?: is|:)? {UNSURE}"
            ):
                self.skip_field(intake_field)

    def read_health(self) -> None:
        draft = self.draft
        # A typed list may hold words that other steps would misread, as in "cat dander".
        is_list_reply = not self.reader.find(
            f"{NONE}|{SKIP}|{CORRECTION}|{health.CURRENT_SYMPTOM}|{NUMBER} ?(?:kg|lb|y|mo)"
        )
        has_allergen = self.reader.find("allerg(?:ic|y) to")
        if draft.asked_field is IntakeField.CONDITIONS and is_list_reply and not has_allergen:
            items = map(health.format_condition, health.split_items(self.reader.take_text()))
            draft.conditions = health.merge_items(draft.conditions, list(items))
        if self.reader.find(r"\bno (?:known )?allergies"):
            self.skip_field(IntakeField.ALLERGIES)
        draft.conditions = health.merge_items(draft.conditions, health.read_conditions(self.reader))
        if draft.asked_field is IntakeField.ALLERGIES and is_list_reply:
            allergies = health.split_items(self.reader.take_text())
        else:
            allergies = health.read_allergies(self.reader)
        draft.allergies = health.merge_items(draft.allergies, allergies)

    def read_traits(self) -> None:
        reader, draft = self.reader, self.draft
        breeds = breed.read_breeds(reader)
        coded_sex, coded_neutered = traits.read_sex_code(reader)
        stated_sex = traits.read_stated_sex(reader) or coded_sex
        neutered = traits.read_neutered(reader)
        # "Mutt" gives both the species and the breed.
        mix_reader = MessageReader(reader.text)
        species = traits.read_species(reader) or (breeds[0].species if breeds else None)

        is_species_asked = draft.asked_field is IntakeField.SPECIES
        if species is None and traits.has_other_species(reader, is_species_asked):
            self.is_other_species = draft.species is None or bool(reader.find(CORRECTION))
        self.set_species(species)
        draft.breed = breed.format_breed(mix_reader, breeds, draft.species) or draft.breed
        draft.sex = stated_sex or draft.sex
        for value in (coded_neutered, neutered):
            draft.neutered = draft.neutered if value is None else value

    def set_species(self, species: Species | None) -> None:
        """Store `species`, and drop a stored breed or weight that contradicts it."""
        draft = self.draft
        draft.species = species or draft.species
        if (known_breed := find_breed(draft.breed)) and known_breed.species is not draft.species:
            draft.breed = None
        if draft.weight_kg is not None:
            self.add_query(weight.set_weight(draft, draft.weight_kg, self.weight_unit))

    def read_measurements(self, is_correction: bool) -> None:
        reader, draft = self.reader, self.draft
        self.add_query(age.read_birth_date(reader, draft, self.today))
        age_months = age.read_age_months(reader, self.today)
        weight_kg = weight.read_weight_kg(reader)

        if weight_kg is None and draft.asked_field is IntakeField.WEIGHT and not is_correction:
            # The question named the unit.
            if match := reader.consume(NUMBER):
                weight_kg = weight.convert_to_kg(float(match[1]), self.weight_unit)
        elif weight_kg is None and (value := weight.read_unitless_weight(reader)):
            self.add_query(weight.build_unit_question(value, draft.species))
        if weight_kg is not None:
            self.add_query(weight.set_weight(draft, weight_kg, self.weight_unit))

        if age_months is None and (is_correction or not draft.has_value(IntakeField.AGE)):
            years = age.read_unitless_age(reader)
            age_months = None if years is None else years * 12
        if age_months is not None and (is_correction or draft.birth_date is None):
            self.add_query(age.set_age(draft, age_months))

    def read_direct_reply(self, original_reader: MessageReader, is_correction: bool) -> None:
        """Read a message that states no field by itself as the reply to the last question."""
        draft = self.draft
        asked_field = draft.asked_field or IntakeField.NAME
        if asked_field is IntakeField.NAME:
            draft.name = name.read_remaining_name(self.reader)
        elif original_reader.find(SKIP):
            self.skip_field(asked_field)
        elif is_correction and (new_name := name.read_corrected_name(original_reader)):
            draft.name = new_name
        elif asked_field is IntakeField.NEUTERED and original_reader.find(f"{YES}|{NO}"):
            draft.neutered = not original_reader.find(NO)
        elif asked_field is IntakeField.BREED:
            draft.breed = breed.read_unlisted_breed(original_reader)
        elif asked_field in LIST_FIELDS and original_reader.find(NONE):
            self.skip_field(asked_field)
