import pytest

from pawlantern.clinical.assistant import detect_emergency
from pawlantern.clinical.protocols import load_protocols
from pawlantern.clinical.terms import Sex, Species, TriageLevel
from pawlantern.clinical.triage.rule_data import load_rule_set

EMERGENCY = TriageLevel.EMERGENCY


@pytest.mark.parametrize(
    ("text", "complaint"),
    [
        ("my dog is having a seizure", "seizure"),
        ("seizure", "seizure"),
        ("shes having a siezure", "seizure"),
        ("she has never had a seizure before", "seizure"),
        ("not sure if that was a seizure", "seizure"),
        ("breathing difficulty", "breathing-difficulty"),
        ("she's not breathing", "breathing-difficulty"),
        ("not eating struggling to breathe", "breathing-difficulty"),
        ("collapse", "collapse"),
        ("no vomiting but she collapsed", "collapse"),
        ("we adopted her two years ago and she just collapsed", "collapse"),
        ("bloated abdomen", "bloat"),
        ("breathing", "breathing-difficulty"),
        ("she ate a sock", "foreign-body"),
        ("poison", "suspected-poisoning"),
        ("suspected poisoning", "suspected-poisoning"),
        ("she ate some raisins but seems fine", "toxin-food"),
        ("ate ratbait", "toxin-chemical"),
        ("covered in bruises out of nowhere", "severe-bleeding"),
        ("she was hit by a car", "major-trauma"),
        ("one of the litter died and a second is gasping", "breathing-difficulty"),
        ("there is a rip in her side and it won't stop bleeding", "severe-bleeding"),
        ("she drank some drain unblocker", "toxin-chemical"),
        ("she ate a moldy sandwich", "toxin-food"),
        ("she swallowed two balloons", "foreign-body"),
        ("possible trazodone ingestion", "toxin-medication"),
        ("she is in extreme pain", "severe-pain"),
        ("her femur is broken", "fracture"),
        ("she passed out", "collapse"),
        ("she did not make it to the door and collapsed", "collapse"),
        ("she nearly died, she collapsed", "collapse"),
        ("the neighbor's cat died of rat poison and she ate some too", "toxin-chemical"),
    ],
)
def test_red_flag_is_an_emergency_with_its_own_first_aid(chat, text, complaint):
    turn = detect_emergency(text, chat.context)

    assert (turn.answer.triage, turn.symptom_report.complaint) == (EMERGENCY, complaint)


@pytest.mark.parametrize(
    "text",
    [
        "no seizures, just a runny nose",
        "no vomiting, diarrhea or trouble breathing",
        "her belly isn't swollen or bloated",
        "she didn't eat the chocolate",
        "she had a seizure three years ago",
        "gave her her seizure medication",
        "are grapes toxic?",
        "what are the signs of bloat?",
        "how do I prevent heatstroke",
        "she has coughing fits",
        "she has a collapsing trachea",
        "she is breathing fine",
        "I ate chocolate for lunch",
    ],
)
def test_mention_that_reports_no_sign_is_not_an_emergency(chat, text):
    assert detect_emergency(text, chat.context) is None


def test_emergency_quotes_the_words_as_the_owner_typed_them(chat):
    assert chat.send("Help, she CAN'T BREATHE at all").trigger_quote == "CAN'T BREATHE"


def test_straining_to_urinate_is_an_emergency_in_a_cat(create_chat):
    assert create_chat(species=Species.CAT).send("straining to urinate").triage is EMERGENCY


def test_frequent_litter_visits_are_an_emergency_in_a_male_cat(create_chat):
    chat = create_chat(species=Species.CAT, sex=Sex.MALE)

    assert chat.send("in and out of the litter box all evening").triage is EMERGENCY


def test_unsteadiness_is_a_diabetic_crisis_in_a_diabetic_pet(create_chat):
    chat = create_chat(conditions=("Diabetes mellitus",))
    chat.send("she is a bit wobbly")

    assert chat.turn.symptom_report.complaint == "diabetic-crisis"


def test_weakness_with_no_appetite_is_an_emergency_in_a_young_puppy(create_chat):
    assert create_chat(age_months=2).send("weak and not eating").triage is EMERGENCY


def test_pet_named_lily_is_not_a_toxic_plant(create_chat):
    chat = create_chat(name="Lily", species=Species.CAT)

    assert detect_emergency("I offered tuna and Lily ate it", chat.context) is None


def test_pet_named_lily_can_still_eat_a_lily(create_chat):
    chat = create_chat(name="Lily", species=Species.CAT)

    assert chat.send("Lily chewed a Lily").triage is EMERGENCY


def test_poisoning_result_explains_the_named_substance_first(chat):
    first_reason = chat.send("she ate a bunch of grapes").sections[0].statements[0]

    assert first_reason.text.startswith("Grapes")


def test_every_rule_selects_an_emergency_protocol():
    complaints = {rule.complaint for rule in load_rule_set().rules if rule.complaint}

    assert {load_protocols()[complaint].level for complaint in complaints} == {EMERGENCY}


def test_swallowed_gum_is_a_suspected_poisoning_in_a_cat(create_chat):
    assert create_chat(species=Species.CAT).send("she ate a piece of gum").triage is EMERGENCY


def test_panting_is_an_emergency_in_a_cat(create_chat):
    assert create_chat(species=Species.CAT).send("she's panting").triage is EMERGENCY


def test_poisoning_result_leaves_out_prevention_advice(create_chat):
    reasons = create_chat(species=Species.CAT).send("she chewed a lily").sections[0].statements

    assert not any("Keep no lilies" in reason.text for reason in reasons)


def test_account_of_a_pet_that_has_died_is_not_an_emergency(chat):
    answer = chat.send(
        "My old dog died yesterday and I can't stop thinking about it. She collapsed in the "
        "kitchen and was struggling to breathe all the way to the hospital, and there was nothing "
        "that they could do for her. I miss her so much."
    )

    assert (answer.triage, answer.follow_up) == (None, None)


def test_short_account_of_a_death_is_not_an_emergency(chat):
    answer = chat.send("RIP my sweet boy, he was hit by a car and died yesterday, I miss him")

    assert answer.triage is None


def test_death_of_an_earlier_pet_does_not_hide_an_emergency(chat):
    answer = chat.send(
        "Our last dog died suddenly and I have never got over it, so I know that I worry too "
        "much about every little thing. This one had her dinner at six as usual and a run in the "
        "garden afterwards. Now her belly is swollen and she keeps retching."
    )

    assert answer.triage is EMERGENCY


def test_keyword_in_a_long_account_of_a_chronic_illness_is_an_emergency(chat):
    answer = chat.send(
        "She was diagnosed with kidney disease last spring and has been on the special diet and "
        "her tablets since then. Her last bloodwork was about the same and the next check is in "
        "March. She drinks a lot and is getting thinner, and today she had a seizure. Should her "
        "medication be reviewed?"
    )

    assert answer.triage is EMERGENCY
