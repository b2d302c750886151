import re
from dataclasses import replace
from datetime import date

import pytest

from pawlantern.clinical.answers import SectionKind
from pawlantern.clinical.care_topics import build_topic_answer, find_topic, load_topics
from pawlantern.clinical.context import LabResult, Patient, PetContext, RecordSource
from pawlantern.clinical.questions import answer_question, answer_unknown_question
from pawlantern.clinical.substances import load_substance_groups
from pawlantern.clinical.terms import Sex, Species, WeightUnit

TODAY = date(2027, 1, 10)
DOG = Patient("Rex", Species.DOG, "Labrador Retriever", 48, Sex.MALE, True, 30)
PUPPY = replace(DOG, age_months=3, neutered=False, weight_kg=10)
CAT = Patient("Lily", Species.CAT, None, 48, Sex.FEMALE, True, 4)
KITTEN = replace(CAT, age_months=3, neutered=False, weight_kg=1.4)
MEDICINE_DOSE = re.compile(r"\d ?(mg|mcg|units?|tablets?|pills?|teaspoons?|tsp)\b")


def ask(text, patient=DOG, **context_fields):
    return answer_question(text, PetContext(patient, TODAY, **context_fields))


def list_statements(answer):
    return [statement for section in answer.sections for statement in section.statements]


def get_full_text(answer):
    return " ".join([answer.text, *(statement.text for statement in list_statements(answer))])


def list_topic_answers():
    return [
        (topic.id, build_topic_answer(topic, "", PetContext(patient, TODAY)))
        for topic in load_topics()
        for patient in (DOG, PUPPY, CAT, KITTEN)
        if topic.species in (None, patient.species)
    ]


@pytest.mark.parametrize(
    ("text", "species", "expected"),
    [
        ("how often should I worm her", Species.DOG, "worming"),
        ("does garlic work for fleas?", Species.DOG, "natural-flea-remedies"),
        ("treated last week and still seeing fleas", Species.CAT, "flea-infestation"),
        ("she's wrecking the sofa, should I get her declawed", Species.CAT, "declawing"),
        ("when should he be neutered", Species.DOG, "neutering-dogs"),
        ("when should he be neutered", Species.CAT, "neutering-cats"),
        ("are laser pointers cruel", Species.CAT, "cat-enrichment"),
        ("are laser pointers cruel", Species.DOG, "toy-safety"),
        ("WHAT JABS DOES SHE NEED", Species.CAT, "vaccine-schedule"),
    ],
)
def test_the_most_specific_topic_for_the_species_is_chosen(text, species, expected):
    assert find_topic(text, species).topic.id == expected


def test_a_long_message_is_matched_on_its_subject_and_not_on_a_passing_word():
    text = (
        "We're driving across the country with the cat in April, four days in the car, and she "
        "has only ever done ten minute trips. How often should we stop, and what if the journey "
        "makes her sick? A friend mentioned sedation."
    )

    assert find_topic(text, Species.CAT).topic.id == "car-travel"


@pytest.mark.parametrize(
    "text",
    [
        "can dogs see ghosts",
        "what is Alabama rot",
        "how do I train for a marathon",
        "what's the best car to buy",
        "best brownie recipe?",
    ],
)
def test_an_unmatched_question_has_no_answer(text):
    assert ask(text) is None


def test_an_unknown_pet_question_gets_an_honest_reply():
    answer = answer_unknown_question("can dogs see ghosts", PetContext(DOG, TODAY))

    assert answer.text.startswith("I don’t have good information on that")


def test_an_unrelated_request_is_declined():
    answer = answer_unknown_question("write me a cover letter", PetContext(DOG, TODAY))

    assert answer.text.startswith("I can only help with dog and cat health")


@pytest.mark.parametrize("text", ["can rabbits eat grapes", "how often do I worm my horse"])
def test_a_question_about_another_species_is_declined(text):
    assert ask(text).text.startswith("I only cover dogs and cats")


@pytest.mark.parametrize("text", ["my kid has a fever", "how much ibuprofen can I take"])
def test_a_question_about_a_person_is_referred_to_a_doctor(text):
    assert "ask a doctor" in ask(text).text


def test_daily_calories_come_from_the_weight():
    # 70 × 30^0.75 = 897 kcal at rest, times 1.4 to 1.6 for a neutered adult dog.
    assert "1,260–1,440 calories" in get_full_text(ask("how much should I feed him"))


def test_daily_calories_are_left_out_when_the_weight_is_unknown():
    answer = ask("how much should I feed him", replace(DOG, weight_kg=None))

    assert "roughly" not in get_full_text(answer)


def test_daily_water_is_in_the_owners_units():
    answer = ask("how much water should he drink", weight_unit=WeightUnit.LB)

    assert "At 66.1 lb, Rex needs roughly 41–61 fl oz" in get_full_text(answer)


def test_the_answer_depends_on_the_pets_age():
    assert "every two weeks" in ask("how often should I worm him", PUPPY).text
    assert "every three months" in ask("how often should I worm him", DOG).text


def test_a_question_about_puppies_gets_puppy_advice_in_an_adult_dogs_chat():
    assert "every two weeks" in ask("how often do puppies need worming", DOG).text


def test_a_question_about_cats_gets_the_cat_verdict_in_a_dogs_chat():
    assert ask("are lilies toxic to cats", DOG).text == "Keep lilies away from your cat."


def test_a_toxic_substance_answer_says_when_to_go_at_once():
    answer = ask("are grapes toxic?")

    assert answer.sections[-1].kind is SectionKind.GO_NOW
    assert answer.offers_poison_line


def test_the_most_dangerous_substance_comes_first():
    assert ask("can he have carrots and onions").text.startswith("Keep onions away from Rex.")


def test_a_toxic_medicine_outranks_the_topic_of_the_ailment():
    assert ask("can I give ibuprofen for hip dysplasia").text == "Don’t give Rex ibuprofen."


def test_a_request_for_a_dose_is_refused():
    assert "I can’t give a dose" in get_full_text(ask("how much benadryl can I give him"))


def test_the_answer_leads_with_the_reply_to_what_was_asked():
    assert ask("can I track him with the microchip").text.startswith("A microchip isn’t a tracker")


def test_a_direct_answer_keeps_the_topics_opening_as_a_fact():
    assert "permanent ID" in list_statements(ask("can I track him with the microchip"))[0].text


def test_a_step_that_repeats_the_direct_answer_is_left_out():
    answer = ask("can I give him the bone from the Sunday roast")

    assert get_full_text(answer).count("Never give cooked bones") == 1


def test_two_questions_on_one_topic_each_get_a_direct_answer():
    answer = ask("is an antler better than rawhide")

    assert list_statements(answer)[0].text.startswith("Rawhide can choke")


def test_two_questions_on_different_topics_are_both_answered():
    text = get_full_text(ask("how often should I worm him and when does he need a bath"))

    assert "every three months" in text
    assert "only when dirty" in text


def test_a_pair_of_routine_treatments_counts_as_two_questions():
    text = get_full_text(ask("what age is she neutered and chipped", KITTEN))

    assert "4 to 5 months" in text
    assert "6 to 8 weeks" in text


def test_a_topic_about_a_substance_does_not_repeat_its_verdict():
    assert ask("should he be on a multivitamin").text.startswith("A healthy pet on a complete food")


def test_a_young_kitten_is_not_given_an_adults_time_alone():
    assert "only a few hours" in ask("how long can she be left alone", KITTEN).text


def test_a_topic_on_poisoning_offers_the_poison_line():
    assert ask("what are the signs of poisoning").offers_poison_line


def test_a_breeds_alias_is_found_in_the_plural():
    assert ask("what are frenchies prone to").text.startswith("French Bulldogs are prone to")


def test_a_breed_with_no_study_gets_its_known_problems():
    assert ask("what are dalmatians prone to").text.startswith("Dalmatians are prone to deafness")


def test_a_misspelled_question_is_corrected():
    assert ask("can he eat bannana").text == "Rex can have banana in small amounts."


def test_a_substance_has_the_owners_name_for_it():
    assert ask("are chickpeas ok?").text == "Rex can have chickpeas in small amounts."


def test_a_misspelled_substance_has_its_listed_name():
    assert ask("can I give ibuprofin").text == "Don’t give Rex ibuprofen."


def test_a_topic_answer_names_the_medicine_that_was_asked_about():
    answer = ask("can I give benadryl for fireworks")

    assert answer.text.startswith("Use benadryl only as Rex’s vet directs. Keep Rex indoors")


def test_a_topic_answer_names_the_product_that_was_asked_about():
    assert "Heartgard is a monthly" in get_full_text(ask("does he need heartgard in winter"))


def test_a_missed_dose_of_a_named_medicine_gets_the_missed_dose_answer():
    assert "Don’t double up" in ask("I forgot his apoquel, can I give two?").text


def test_human_years_come_from_the_pets_age():
    assert "At 4, Lily is roughly 32" in get_full_text(ask("how old is she in human years", CAT))


def test_a_puppys_age_need_not_be_stated():
    assert ask("can he go on the ground yet", PUPPY).text.startswith("Wait for walks in public")


def test_the_pets_name_is_not_read_as_a_substance():
    assert ask("can Lily have cheese", CAT).text == "Lily can have cheese in small amounts."


def test_a_plant_that_shares_the_pets_name_is_still_found():
    assert ask("is a lily safe for Lily", CAT).text == "Keep lilies away from Lily."


def test_breed_risks_default_to_the_pets_own_breed():
    assert "Labrador Retrievers" in ask("what is his breed prone to?").text


def test_a_lab_value_is_explained():
    assert ask("what do low platelets mean").text.startswith("Platelets:")


def test_a_lab_answer_cites_the_pets_own_result():
    source = RecordSource("record-1", "Lab results", date(2026, 12, 1), "Creatinine 2.1 mg/dL")
    result = LabResult("Creatinine", "creatinine", "2.1", "mg/dL", "high", source)

    answer = ask("what does high creatinine mean", lab_results=(result,))

    assert answer.sections[0].statements[0].sources == (source,)


def test_topic_ids_are_unique():
    topic_ids = [topic.id for topic in load_topics()]

    assert len(topic_ids) == len(set(topic_ids))


def test_every_topic_answer_fits_one_screen():
    word_counts = {key: len(get_full_text(answer).split()) for key, answer in list_topic_answers()}

    assert {key: count for key, count in word_counts.items() if count > 150} == {}


def test_at_least_95_percent_of_topic_answers_have_a_citation():
    is_cited = [
        any(statement.sources for statement in list_statements(answer))
        for _, answer in list_topic_answers()
    ]

    assert sum(is_cited) / len(is_cited) >= 0.95


def test_no_topic_or_substance_gives_a_medicine_dose():
    texts = [get_full_text(answer) for _, answer in list_topic_answers()]
    texts += [item.text for group in load_substance_groups() for item in group.statements]

    assert list(filter(MEDICINE_DOSE.search, texts)) == []
