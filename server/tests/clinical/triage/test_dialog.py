import json

import pytest

from pawlantern.clinical.terms import Species, TriageLevel
from pawlantern.clinical.triage.questioning import ask_checklist, ask_intent
from pawlantern.clinical.triage.state import Dialog

WAIT, SOON, EMERGENCY = TriageLevel
# No red-flag rule matches this text, so only the classifier suspects an emergency.
SUSPICIOUS_TEXT = "found her lying by the road, dazed and she keeps crying when I move her"


def test_symptom_check_asks_a_question_before_a_level(chat):
    answer = chat.send("vomiting", is_symptom_check=True)

    assert answer.triage is None
    assert answer.follow_up is not None


def test_empty_symptom_check_offers_common_complaints(chat):
    chat.send("", is_symptom_check=True)

    assert {"Vomiting", "Limping", "Not sure"} <= set(chat.labels)


def test_tapped_common_complaint_is_the_subject_of_the_report(chat):
    chat.send("", is_symptom_check=True)
    chat.send("Limping")
    chat.finish()

    assert chat.turn.symptom_report.complaint == "lameness"


def test_mild_symptom_ends_in_wait_once_the_checklist_is_cleared(chat):
    chat.send("she threw up once and is playing as usual")

    assert chat.finish().triage is WAIT
    assert "None of these" in [entry.reply for entry in chat.turn.symptom_report.replies]


def test_checklist_that_is_never_cleared_does_not_end_in_wait(chat):
    chat.send("she threw up once and is playing as usual")
    chat.skip_to_checklist()
    while chat.answer.triage is None:
        chat.send("okay")

    assert chat.answer.triage is SOON


@pytest.mark.parametrize("text", ["vomiting", "limping", "itchy skin", "she has diarrhea"])
def test_dialog_asks_one_to_four_questions(chat, text):
    chat.send(text, is_symptom_check=True)
    chat.finish()

    assert 1 <= len(chat.turn.symptom_report.replies) <= 4


def test_question_that_the_message_answers_is_not_asked(chat):
    chat.send("she vomited once")
    chat.finish()

    assert not any("many times" in entry.question for entry in chat.turn.symptom_report.replies)


def test_several_ticked_checklist_items_are_an_emergency(chat):
    chat.send("vomiting")
    chat.skip_to_checklist()

    assert chat.send("; ".join(chat.labels[:2])).triage is EMERGENCY


def test_typed_denial_clears_the_checklist(chat):
    chat.send("she threw up once and is playing as usual")
    chat.skip_to_checklist()
    chat.send("nope, nothing like that")

    assert chat.finish().triage is WAIT


def test_typed_reply_selects_an_option(chat):
    chat.send("she threw up")
    chat.send("about 4 times")

    assert chat.finish().triage is not WAIT


def test_red_flag_in_a_reply_escalates_at_once(chat):
    chat.send("vomiting")

    assert chat.send("now she has collapsed").triage is EMERGENCY


def test_correction_replaces_the_complaint(chat):
    chat.send("vomiting")
    chat.send("sorry, I meant diarrhea, one loose stool")
    chat.finish()

    assert "diarrhoea" in chat.turn.symptom_report.complaint


def test_question_on_another_subject_leaves_the_dialog(chat):
    chat.send("vomiting")

    assert chat.send("how often should I trim her nails?").follow_up is None


def test_suspected_emergency_gets_a_direct_question_with_the_vet_finder(chat):
    answer = chat.send(SUSPICIOUS_TEXT)

    assert (answer.offers_emergency_vet, chat.labels) == (True, ["Yes", "No", "Not sure"])


@pytest.mark.parametrize("reply", ["Yes", "Not sure", "yeah I think so", "idk"])
def test_suspicion_that_is_not_denied_is_an_emergency(chat, reply):
    chat.send(SUSPICIOUS_TEXT)

    assert chat.send(reply).triage is EMERGENCY


def test_denied_suspicion_ends_in_soon(chat):
    chat.send(SUSPICIOUS_TEXT)
    chat.send("No")

    assert chat.finish().triage is SOON


def test_dismissing_a_red_flag_retracts_the_report_and_asks_again(chat):
    chat.send("she collapsed")
    answer = chat.send(chat.labels[0])

    assert chat.turn.retracts_previous_report
    assert (answer.triage, chat.labels[-1]) == (None, "Not sure")


def test_dismissing_one_red_flag_keeps_another(chat):
    chat.send("she collapsed after she ate chocolate")

    assert chat.send(chat.labels[0]).triage is EMERGENCY


def test_unknown_swallowed_thing_is_asked_about(chat):
    answer = chat.send("she ate some Zorblax")

    assert answer.triage is None
    assert chat.finish().triage is not WAIT


@pytest.mark.parametrize(
    "text",
    [
        "mi perro está vomitando y no quiere comer",
        "mein Hund frisst seit gestern nicht",
        "mon chat ne mange plus depuis hier",
        "犬が吐いた",
    ],
)
def test_other_language_is_named_and_never_ends_in_wait(chat, text):
    assert "only read English" in chat.send(text).text
    assert chat.finish().triage is SOON


def test_other_species_is_judged_for_that_species_and_not_recorded(chat):
    answer = chat.send("my cat chewed a lily")

    assert (answer.triage, answer.other_species) == (EMERGENCY, Species.CAT)
    assert chat.turn.symptom_report is None


def test_other_species_is_kept_through_the_questions(chat):
    chat.send("my cat has been sneezing for a week")

    assert chat.finish().other_species is Species.CAT
    assert chat.turn.symptom_report is None


@pytest.mark.parametrize("text", ["my cat scratched her nose", "she ate the cat's food"])
def test_other_species_that_is_not_the_subject_is_ignored(chat, text):
    assert chat.send(text).other_species is None


def test_photo_is_said_to_be_unseen_and_a_description_is_requested(chat):
    answer = chat.send("", has_photo=True)

    assert "can’t see" in answer.text
    assert "Describe it" in answer.text


def test_state_survives_storage_as_json(chat):
    chat.send("vomiting")
    chat.send("Not sure")

    assert json.loads(json.dumps(chat.turn.state)) == chat.turn.state


def test_spayed_pet_is_not_asked_about_a_womb_infection(create_chat):
    text = "very thirsty, off her food and leaving smelly stains where she sits"

    assert "vulva" in create_chat(neutered=False).send(text).text
    assert "vulva" not in create_chat(neutered=True).send(text).text


def test_sign_that_needs_a_visit_rules_out_wait_however_it_is_played_down(chat):
    chat.send("playing and bright as ever, just a tiny speck of blood in her poop once")

    assert chat.finish().triage is SOON


def test_english_with_many_typos_is_understood(chat):
    assert "English" not in chat.send("vomitting and diarhea since tuesday").text


def test_owner_who_cannot_afford_a_visit_gets_extra_next_steps(create_chat):
    def count_statements(text):
        chat = create_chat()
        chat.send(text)
        return sum(len(section.statements) for section in chat.finish().sections)

    text = "she has been limping for a week"

    assert count_statements(f"{text} and I can't afford the vet") > count_statements(text)


def test_question_about_an_unclear_message_leads_to_triage_on_yes(chat):
    dialog = Dialog(description="she is limping")
    chat.turn = ask_intent(dialog, chat.context.patient)
    chat.send("Yes")

    assert chat.finish().triage is SOON


def test_question_about_an_unclear_message_ends_on_no(chat):
    chat.turn = ask_intent(Dialog(description="she barks at the mailman"), chat.context.patient)
    answer = chat.send("No")

    assert (answer.triage, answer.follow_up) == (None, None)


def test_reply_is_read_together_with_the_open_complaint(chat):
    chat.send("vomiting")

    assert chat.send("actually now there's blood in it").triage is EMERGENCY


def test_message_after_a_result_is_read_together_with_its_complaint(chat):
    chat.send("vomiting")
    chat.finish()

    assert chat.send("now there's blood in it").triage is EMERGENCY


def test_unnamed_swallowed_thing_is_asked_for_by_kind(chat):
    chat.send("she ate something off the street")
    chat.finish()

    assert chat.turn.symptom_report.complaint == "unknown-ingestion"


def test_question_about_a_missed_dose_gets_that_protocol(chat):
    chat.send("I forgot her phenobarb this morning, should I give two tonight?")
    chat.finish()

    assert chat.turn.symptom_report.complaint == "missed-dose"


def test_cat_with_no_food_for_days_is_due_today_even_if_bright(create_chat):
    chat = create_chat(species=Species.CAT)
    chat.send("hasnt eaten in 3 days")
    if "No" in chat.labels:
        chat.send("No")

    assert chat.finish().time_window == "Today"


def test_worrying_description_makes_a_mild_complaint_due_today(chat):
    dialog = Dialog(complaint="single-vomit", is_due_today=True)
    chat.turn = ask_checklist(dialog, chat.context.patient)

    assert chat.finish().time_window == "Today"
