import pytest

from pawlantern.chat.answer_content import format_plain_text
from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.context import RecordedAllergy
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.nutrition.chat_advice import add_food_advice
from pawlantern.clinical.turns import OwnerMessage, Turn


@pytest.fixture
def context(build_context, record):
    """Luna, whose blood panel was positive for chicken."""
    return build_context({"recorded_allergies": (RecordedAllergy("chicken", True, record),)})


def get_turn(text, context, state=None):
    return compose_turn(OwnerMessage(text), context, state)


@pytest.mark.parametrize(
    "text",
    [
        "can she have Purina chicken and rice?",
        "is this chicken-based food ok?",
        "Thinking of switching to Blue Buffalo Chicken & Brown Rice",
        "I bought a new kibble, first ingredient is chicken meal",
        "is chiken ok",
        "What about poultry?",
        "Lamb, brown rice, poultry by-product meal, salt, zinc sulfate",
        "she ate some chicken and now she is itchy",
    ],
)
def test_allergen_is_flagged_first_with_its_record(context, record, text):
    statement = get_turn(text, context).answer.sections[0].statements[0]
    assert "tested positive for chicken" in statement.text
    assert statement.sources == (record,)


def test_blood_panel_answer_says_that_only_a_diet_trial_confirms(context):
    answer = get_turn("Can she eat chicken?", context).answer
    assert "only a diet trial confirms" in format_plain_text(answer)


@pytest.mark.parametrize("text", ["Can she eat chicken?", "Is a chicken-free food ok?"])
def test_allergen_is_never_approved(context, text):
    assert get_turn(text, context).answer.text == "Luna should avoid foods with chicken."


def test_other_food_is_answered_beside_a_stated_allergy(context):
    answer = get_turn("She has a chicken allergy. Can she eat carrots?", context).answer
    assert "carrots" in answer.text
    assert "chicken" not in answer.text


def test_profile_allergy_is_flagged_through_a_hidden_source(build_context):
    answer = get_turn("can she eat cheese", build_context(allergies=("dairy products",))).answer
    assert "Luna is allergic to dairy. Cheese counts as dairy." in format_plain_text(answer)


def test_poison_in_the_same_question_is_still_named(context):
    answer = get_turn("Can she have chicken cooked with onions?", context).answer
    assert "onion and garlic family is toxic" in format_plain_text(answer)


@pytest.mark.parametrize(
    "text",
    [
        "Are chickpeas ok for her?",
        "Is a chicken-free food ok?",
        "Is a food without chicken ok?",
        "She is allergic to chicken, what can I feed her?",
        "Her liver values are bad, is that ok?",
        "The neighbors keep chickens behind our fence these days",
    ],
)
def test_message_that_offers_no_allergen_is_left_alone(context, text):
    turn = Turn(Answer("The original answer."))
    assert add_food_advice(turn, text, context) == turn


def test_pet_name_is_not_a_food(build_context):
    turn = Turn(Answer("The original answer."))
    context = build_context(name="Peanut", allergies=("peanuts",))
    assert add_food_advice(turn, "Can Peanut eat rice?", context) == turn


def test_symptom_that_lists_foods_is_still_triaged(context):
    assert get_turn("He vomited chicken, rice, peas, carrots", context).answer.follow_up


def test_triage_result_mentions_the_allergen_from_the_first_message(context, record):
    turn = get_turn("she stole a piece of chicken", context)
    while turn.answer.triage is None:
        is_checklist = turn.answer.follow_up.kind == "checklist"
        turn = get_turn("None of these" if is_checklist else "Not sure", context, turn.state)
    assert turn.answer.sections[0].statements[0].sources == (record,)


def test_emergency_keeps_its_first_aid_before_the_allergy(context):
    answer = get_turn("she ate chicken and now she can't breathe", context).answer
    assert (answer.triage, answer.sections[-1].kind) == ("emergency", "history")


def test_suggestion_to_feed_an_allergen_is_replaced(context):
    advice = Section(SectionKind.NEXT_STEPS, (Statement("Offer plain boiled chicken and rice."),))
    turn = add_food_advice(Turn(Answer("", (advice,))), "What is a bland diet?", context)
    assert "Skip the usual chicken" in format_plain_text(turn.answer)
