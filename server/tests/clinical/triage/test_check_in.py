from dataclasses import replace
from datetime import date

import pytest

from pawlantern.clinical.answers import SectionKind
from pawlantern.clinical.assistant import start_check_in
from pawlantern.clinical.care_topics.composition import get_statements
from pawlantern.clinical.context import HistoryEntry
from pawlantern.clinical.terms import TriageLevel

WAIT, SOON, EMERGENCY = TriageLevel


@pytest.fixture
def check_in(chat):
    entry = HistoryEntry("symptom", date(2027, 1, 8), "Vomiting", None, "single-vomit", WAIT)
    chat.turn = start_check_in(entry, chat.context)
    return chat


def test_check_in_names_the_pet_and_the_symptom(check_in):
    assert "Luna" in check_in.answer.text
    assert "Vomiting" in check_in.answer.text
    assert check_in.labels == ["Better", "Same", "Worse", "Not sure"]


@pytest.mark.parametrize(
    "reply",
    [
        "Better",
        "she's much better thanks",
        "it stopped",
        "better, no more vomiting",
        "better, the vomiting has stopped",
        "much better, the vomiting stopped",
        "better, she stopped vomiting",
    ],
)
def test_improvement_ends_the_check_in_with_no_triage(check_in, reply):
    answer = check_in.send(reply)

    assert (answer.triage, answer.follow_up) == (None, None)
    assert "glad" in answer.text


@pytest.mark.parametrize("reply", ["Worse", "it is getting worse", "Same", "no better"])
def test_symptom_that_has_not_improved_is_triaged_again_as_soon(check_in, reply):
    check_in.send(reply)

    assert check_in.finish().triage is SOON


def test_red_flag_in_the_reply_is_an_emergency(check_in):
    assert check_in.send("worse, her belly is bloated").triage is EMERGENCY


def test_unrelated_reply_leaves_the_check_in(check_in):
    assert "Hello" in check_in.send("hello").text


def test_new_sign_beside_an_improvement_is_triaged(check_in):
    check_in.send("better but now she has diarrhea")
    check_in.finish()

    assert "diarrh" in check_in.turn.symptom_report.complaint


def test_worsening_after_a_soon_result_is_due_today(chat):
    entry = HistoryEntry("symptom", date(2027, 1, 8), "Vomiting", None, "single-vomit", SOON)
    chat.turn = start_check_in(entry, chat.context)
    chat.send("Worse")

    assert chat.finish().time_window == "Today"


def test_report_from_yesterday_is_not_counted_as_a_recurrence(chat):
    entry = HistoryEntry("symptom", date(2027, 1, 9), "Vomiting", None, "single-vomit", WAIT)
    chat.context = replace(chat.context, recent_entries=(entry,))
    chat.turn = start_check_in(entry, chat.context)
    chat.send("Same")

    [link] = get_statements(chat.finish(), SectionKind.HISTORY)

    assert link.text == "You also told me about this yesterday."
