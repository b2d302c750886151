from datetime import date

import pytest

from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.live_check.aiming import EarlierReport, choose_aim, load_targets
from pawlantern.clinical.live_check.conversation import NO_VISION_NOTICE, LiveConversation
from pawlantern.clinical.live_check.speech import match_spoken_option
from pawlantern.clinical.protocols import load_protocols
from pawlantern.clinical.terms import Sex, Species
from pawlantern.clinical.triage.questioning import ask_confirmation
from pawlantern.clinical.triage.state import Dialog

CONTEXT = PetContext(
    Patient(name="Luna", species=Species.DOG, sex=Sex.FEMALE, age_months=60), date(2027, 1, 10)
)
EAR = "her left ear smells and she keeps shaking her head"
EAR_IN_NOVEMBER = EarlierReport("ear-infection", "Ear problem", EAR, date(2026, 11, 3))


def run_conversation(*utterances, earlier_reports=()):
    conversation = LiveConversation(CONTEXT, earlier_reports)
    replies = [conversation.start_conversation(has_vision=False)]
    replies += [conversation.accept_turn(conversation.compose_turn(text)) for text in utterances]
    return conversation, replies


def test_every_aimed_complaint_has_a_protocol_that_is_no_emergency():
    complaints = [complaint for target in load_targets() for complaint in target.complaints]
    assert "emergency" not in {load_protocols()[complaint].level for complaint in complaints}


@pytest.mark.parametrize(
    ("complaint", "description", "expected_hint"),
    [
        ("ear-infection", "her RIGHT ear smells", "Move closer to the right ear"),
        ("ear-infection", "her ear smells right now", "Move closer to the ear"),
        ("ear-infection", "left ear and right ear are red", "Move closer to the ear"),
        ("lameness", "licking her left front paw", "Move closer to the left paw"),
        ("lameness", "she is limping", "Step back to show all four legs"),
        ("lump", "a lump on her leg", "Show the lump beside a coin"),
    ],
)
def test_aim_follows_the_description(complaint, description, expected_hint):
    assert choose_aim(complaint, description, [], CONTEXT).hint == expected_hint


def test_stated_side_outranks_the_history():
    aim = choose_aim("ear-infection", "her right ear smells", [EAR_IN_NOVEMBER], CONTEXT)
    assert (aim.hint, "November" in aim.guidance) == ("Move closer to the right ear", False)


def test_history_of_another_part_gives_no_side():
    assert "left" not in choose_aim("eye-infection", "red eye", [EAR_IN_NOVEMBER], CONTEXT).hint


def test_torch_is_not_allowed_for_an_eye():
    assert not choose_aim("eye-infection", "red eye", [], CONTEXT).target.allows_torch


def test_recurrence_continues_the_earlier_complaint():
    _, replies = run_conversation("It's the left one again", earlier_reports=[EAR_IN_NOVEMBER])
    assert replies[-1].caption.startswith("That’s the same side as in November. Lift the flap")


def test_another_complaint_again_is_no_recurrence():
    conversation, _ = run_conversation("vomiting again", earlier_reports=[EAR_IN_NOVEMBER])
    assert conversation.aim.hint == "Show the belly from the side"


def test_something_new_asks_for_a_description():
    _, replies = run_conversation("it's something new", earlier_reports=[EAR_IN_NOVEMBER])
    assert replies[-1].caption.startswith("What’s going on with Luna?")


def test_missing_vision_is_mentioned_once():
    _, replies = run_conversation("what do you see?", EAR, "just itchy", "no")
    assert [NO_VISION_NOTICE in reply.speech for reply in replies] == [True] + [False] * 4


def test_guidance_is_given_once():
    _, replies = run_conversation(EAR, "just itchy")
    assert ["Lift the flap" in reply.speech for reply in replies] == [False, True, False]


def test_checklist_is_read_out_whole():
    _, replies = run_conversation(EAR, "just itchy")
    signs = replies[-1].answer.follow_up.options[:-1]
    assert signs
    assert all(sign.label in replies[-1].speech for sign in signs)


def test_spoken_option_decides_the_result():
    _, replies = run_conversation(EAR, "the second one", "no")
    assert replies[-1].speech.startswith("Luna should see a vet today.")


def test_general_question_does_not_end_the_dialog():
    _, replies = run_conversation(EAR, "can she have blueberries as a treat?")
    assert replies[-1].answer.follow_up == replies[-2].answer.follow_up


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("um the first one", "Once or twice"),
        ("just once", "Once or twice"),
        ("she's not eating", "Not eating"),
        ("it's wide open", "No, it’s wide open"),
        ("eating", None),
        ("not once", None),
        ("no", None),
        ("the fifth", None),
    ],
)
def test_spoken_words_choose_an_option(text, expected_label):
    labels = ["Once or twice", "Not eating", "No, it’s wide open", "No food for 2 days"]
    assert match_spoken_option(text, labels) == expected_label


def test_unfinished_mild_dialog_does_not_end_in_wait():
    conversation, _ = run_conversation("Vomiting", "Once or twice", "Bright and eating")
    assert conversation.conclude_open_dialog().answer.triage == "soon"


def test_finished_mild_dialog_ends_in_wait():
    _, replies = run_conversation("Vomiting", "Once or twice", "Bright and eating", "no")
    assert replies[-1].answer.triage == "wait"


def test_unanswered_suspicion_ends_as_an_emergency():
    conversation, _ = run_conversation()
    dialog = Dialog(description="her belly looks odd")
    conversation.accept_turn(ask_confirmation(dialog, "bloat", CONTEXT.patient))
    assert conversation.conclude_open_dialog().answer.triage == "emergency"
