"""Reads a pet's weight and checks that it is possible."""

from pawlantern.clinical.context import POUNDS_PER_KG
from pawlantern.clinical.pet_intake.draft import MAX_WEIGHT_KG, IntakeField, PetDraft, Question
from pawlantern.clinical.pet_intake.reader import NUMBER, MessageReader
from pawlantern.clinical.terms import Species, WeightUnit

MIN_WEIGHT_KG = 0.05
MAX_CAT_WEIGHT_KG = 16
KG_PER_POUND = 1 / POUNDS_PER_KG

KILOGRAMS = r"(?:kgs?|kilo(?:gram(?:me)?)?s?|k)(?![a-z])"
GRAMS = r"(?:g|gr|grams?|grammes?)(?![a-z])"
STONES = r"(?:st|stones?)(?![a-z])"
POUNDS = r"(?:(?:[li]bs?|pounds?|pounder|pds?)(?![a-z])|#)"
OUNCES = r"(?:oz|ounces?)(?![a-z])"
RANGE_START = rf"(?:{NUMBER} ?(?:-|–|to|or) ?)?"

# A pattern and the kilograms that one unit of each of its groups stands for.
COMPOUND_WEIGHTS = (
    (
        rf"{NUMBER} ?{STONES}(?: ?(?:and )?(\d\d?)(?: ?{POUNDS}|(?! ?[\w.]))|)",
        (14 * KG_PER_POUND, KG_PER_POUND),
    ),
    (rf"{NUMBER} ?{POUNDS},? ?(?:and )?{NUMBER} ?{OUNCES}", (KG_PER_POUND, KG_PER_POUND / 16)),
    (rf"{NUMBER} ?{KILOGRAMS} ?(?:and )?(\d{{3}})(?: ?{GRAMS})?", (1, 0.001)),
)
KG_PER_UNIT = {KILOGRAMS: 1, POUNDS: KG_PER_POUND, GRAMS: 0.001, OUNCES: KG_PER_POUND / 16}
# A past, expected or target weight, or a change of weight.
OTHER_WEIGHT = (
    r"\b(?:used to (?:be|weigh)|should (?:be|weigh)|will (?:be|weigh|reach|get to)|lost|lose|gained"
    r"|put on|(?:down|up) from|(?:ideal|target|goal)(?: weight)?(?: is)?|not|eats|was(?=.*\bnow\b))"
    rf" (?:about |around )?{NUMBER} ?(?:{'|'.join(KG_PER_UNIT)})"
)


def is_plausible_weight(weight_kg: float, species: Species | None) -> bool:
    """Return whether an animal of `species`, from a newborn to the largest, can weigh this."""
    max_weight_kg = MAX_CAT_WEIGHT_KG if species is Species.CAT else MAX_WEIGHT_KG
    return MIN_WEIGHT_KG <= weight_kg <= max_weight_kg


def read_weight_kg(reader: MessageReader) -> float | None:
    """Return the weight that is stated with a unit. A range gives its midpoint."""
    reader.consume_all(OTHER_WEIGHT)
    weights_kg = []
    for pattern, factors in COMPOUND_WEIGHTS:
        if match := reader.consume(pattern):
            parts = zip(match.groups(default="0"), factors, strict=True)
            weights_kg.append(sum(float(number) * factor for number, factor in parts))
    for unit, factor in KG_PER_UNIT.items():
        if match := reader.consume(rf"{RANGE_START}{NUMBER} ?{unit}"):
            high = float(match[2])
            low = float(match[1] or high)
            is_range = high / 2 <= low <= high
            weights_kg.append(((low + high) / 2 if is_range else high) * factor)
            if not is_range:
                reader.text += f", {match[1]}"
    return weights_kg[0] if weights_kg else None


def read_unitless_weight(reader: MessageReader) -> float | None:
    match = reader.consume(rf"\b(?:weigh(?:s|t|ed|ing)?|wt)\b[a-z :=~]{{0,16}}?{NUMBER}")
    return float(match[1]) if match else None


def convert_to_kg(value: float, unit: WeightUnit) -> float:
    return value * KG_PER_POUND if unit is WeightUnit.LB else value


def build_unit_question(value: float, species: Species | None) -> Question:
    options = [
        f"{value:g} {unit}"
        for unit in WeightUnit
        if is_plausible_weight(convert_to_kg(value, unit), species)
    ]
    return Question(
        IntakeField.WEIGHT, f"Is that {value:g} in kilograms or pounds?", [*options, "Not sure"]
    )


def set_weight(draft: PetDraft, weight_kg: float, unit: WeightUnit) -> Question | None:
    """Store a plausible `weight_kg` in `draft`, or return the question that queries it."""
    if is_plausible_weight(weight_kg, draft.species):
        draft.weight_kg = round(weight_kg, 2)
        return None
    draft.weight_kg = None
    value = round(weight_kg / convert_to_kg(1, unit), 2)
    return Question(
        IntakeField.WEIGHT,
        f"{value:g} {unit} doesn’t look right for a {draft.species or 'dog or cat'}, so I haven’t "
        "saved it. Could you check the number and the unit?",
        ["Not sure"],
    )
