"""Answers to general questions: care topics, substances, breed risks and lab values."""

import re
from dataclasses import replace
from operator import attrgetter

from pawlantern.clinical.answers import Answer
from pawlantern.clinical.care_topics import TopicMatch, build_topic_answer, find_topic
from pawlantern.clinical.care_topics.composition import is_covered, merge_answers
from pawlantern.clinical.care_topics.examples import index_examples
from pawlantern.clinical.care_topics.lookups import (
    add_lab_history,
    answer_analyte_question,
    answer_breed_question,
)
from pawlantern.clinical.care_topics.matching import (
    MAX_SHORT_TEXT_LENGTH,
    compile_rules,
    find_rule_matches,
)
from pawlantern.clinical.care_topics.products import add_product_notes
from pawlantern.clinical.care_topics.question_forms import split_questions
from pawlantern.clinical.care_topics.similarity import index_topics
from pawlantern.clinical.care_topics.spelling import correct_question, list_care_words
from pawlantern.clinical.care_topics.substance_answers import (
    add_substance_notes,
    build_substance_answer,
    find_asked_substances,
    label_medicines,
    score_substances,
)
from pawlantern.clinical.care_topics.terms import has_term
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.pet_intake.vocabulary import get_words
from pawlantern.clinical.substances import Verdict, index_name_lengths
from pawlantern.clinical.terms import Species
from pawlantern.clinical.wording import fill_placeholders

OTHER_SPECIES_REPLY = (
    "I only cover dogs and cats, and advice meant for them could harm another animal. Please ask "
    "a vet who treats that species, such as an exotics vet."
)
OUT_OF_SCOPE_REPLY = (
    "I can only help with dog and cat health and care, so I can’t help with that. Is there "
    "anything you’d like to ask about {name}?"
)
HUMAN_HEALTH_REPLY = (
    "I can only help with dog and cat health and care. For a person’s health, please ask a doctor "
    "or pharmacist, or call your emergency number if it’s urgent."
)
UNKNOWN_REPLY = (
    "I don’t have good information on that, and I’d rather not guess. Your vet is the best person "
    "to ask. If {name} seems unwell, tell me what you’re seeing and I’ll help you judge how urgent "
    "it is."
)

SPECIES_WORDS = {
    Species.DOG: "dog, puppy, puppies, pup",
    Species.CAT: "cat, kitten, kitty",
}
OTHER_SPECIES_LEAD_INS = (
    "my",
    "our",
    "pet",
    "can",
    "can a",
    "do",
    "does a",
    "should a",
    "feed a",
    "look after a",
    "care for a",
)
PRONOUNS = "he, hes, she, shes, him, his, her"
GENERAL_TOPIC_IDS = ("blood-tests", "protein", "vitamins")
SPECIES_PRODUCT = re.compile(r"\b\w+ (?:food|kibble|flea|treat|shampoo|litter|poo)", re.IGNORECASE)
OWNER_HEALTH = (
    "can i take, should i take, could i take, i have a $ailment, i have $ailment, "
    "ive got a $ailment, my own health, for myself, my doctor, my blood pressure is, my back hurts"
)
# The ages assumed for "a puppy" or "a kitten" that is not this pet, and for a pet of unknown age.
YOUNG_AGE_MONTHS = 3
ADULT_AGE_MONTHS = 36
MAX_YOUNG_AGE_MONTHS = 7


def warm_up() -> None:
    """Load the data and compile the rules, so that the first question is not slow."""
    compile_rules()
    index_name_lengths()
    index_topics()
    index_examples()
    list_care_words()


def answer_question(text: str, context: PetContext) -> Answer | None:
    """Return the answer to `text`, or None when nothing matches it confidently."""
    if is_about_other_species(text):
        return Answer(OTHER_SPECIES_REPLY)
    if is_about_human_health(text, context.patient):
        return Answer(HUMAN_HEALTH_REPLY)
    text = replace_pet_name(text, context.patient)
    subject = choose_subject(text, context.patient)
    subject_context = replace(context, patient=subject)
    answer = answer_each_question(text, subject_context)
    if answer is None and (corrected_text := correct_question(text)) != text:
        answer = answer_each_question(corrected_text, subject_context)
    is_this_pet = subject.name == context.patient.name
    return add_lab_history(answer, text, context) if answer and is_this_pet else answer


def answer_unknown_question(text: str, context: PetContext) -> Answer:
    """Return a decline when `text` is not about a pet, and otherwise say that it is not known."""
    if is_about_other_species(text):
        return Answer(OTHER_SPECIES_REPLY)
    is_about_pet = has_term(replace_pet_name(text, context.patient), "$pet, $pet_care")
    # A bare "what is leishmaniasis?" names no pet, but may well be about one.
    is_definition = has_term(text, "what is, what are, whats") and len(text.split()) <= 4
    reply = UNKNOWN_REPLY if is_about_pet or is_definition else OUT_OF_SCOPE_REPLY
    return Answer(fill_placeholders(reply, context.patient))


def answer_each_question(text: str, context: PetContext) -> Answer | None:
    """Answer `text`, and also a second question in it that the first answer does not cover."""
    answer = find_answer(text, context)
    questions = split_questions(text)
    if answer is None or len(questions) < 2 or len(text) > MAX_SHORT_TEXT_LENGTH:
        return answer
    for question in questions:
        other_answer = find_answer(question, context)
        if other_answer and not is_covered(other_answer, answer):
            return merge_answers(answer, other_answer)
    return answer


def find_answer(text: str, context: PetContext) -> Answer | None:
    if breed_answer := answer_breed_question(text, context.patient):
        return breed_answer
    topic_match = find_topic_for_patient(text, context.patient)
    substances = find_asked_substances(text, context.patient.species)
    # The verdict on a named plant takes precedence over the general article on plants.
    if substances and (
        not topic_match
        or topic_match.topic.id == "toxic-plants"
        or score_substances(substances) > topic_match.score
    ):
        return build_substance_answer(substances, context.patient)
    # The explanation of a named lab value takes precedence over a general article.
    is_general = not topic_match or topic_match.topic.id in GENERAL_TOPIC_IDS
    if is_general and (analyte_answer := answer_analyte_question(text)):
        return analyte_answer
    if not topic_match:
        return None
    answer = add_product_notes(build_topic_answer(topic_match.topic, text, context), text)
    # A topic whose rules name a substance gives its own verdict, unless the substance is toxic.
    other_substances = [
        match
        for match in substances
        if match.verdict is Verdict.TOXIC
        or not topic_match.topic.has_rule_term(match.substance.name)
    ]
    return add_substance_notes(answer, other_substances, context.patient)


def find_topic_for_patient(text: str, patient: Patient) -> TopicMatch | None:
    """Match `text`. The owner of a puppy or kitten leaves that unsaid, so retry with it added."""
    text = label_medicines(text, patient.species)
    match = find_topic(text, patient.species)
    if match is None and (patient.age_months or 0) < MAX_YOUNG_AGE_MONTHS:
        young_word = "kitten" if patient.species is Species.CAT else "puppy"
        matches = find_rule_matches(f"{young_word} {text}", patient.species)
        is_about_pet = has_term(text, "$pet")
        return max(matches, key=attrgetter("score"), default=None) if is_about_pet else None
    return match


def replace_pet_name(text: str, patient: Patient) -> str:
    """Replace the pet's name with a pronoun, so that a pet named Lily is not read as a plant."""
    if not patient.name:
        return text
    name = rf"(?<!\ba )(?<!\beat )(?<!\bhave )(?<!\bpeace )\b{re.escape(patient.name)}\b"
    # In "is ginger safe for Ginger", only one of the two is the pet.
    is_only_subject = has_term(text, "is _ toxic, is _ poisonous, is _ safe for")
    return text if is_only_subject else re.sub(name, "she", text, count=1, flags=re.IGNORECASE)


def is_about_other_species(text: str) -> bool:
    """Return whether `text` is about a pet such as a rabbit, and not about one as food or prey."""
    animals = [
        *get_words("other-species"),
        "bunny",
        "bunnies",
        "bird",
        "baby bird",
        "turtle",
        "pony",
    ]
    subjects = [f"{lead_in} {animal}" for lead_in in OTHER_SPECIES_LEAD_INS for animal in animals]
    return (
        has_term(text, ", ".join(subjects))
        and not has_term(SPECIES_PRODUCT.sub("", text), ", ".join(SPECIES_WORDS.values()))
        and not has_term(text, "snake plant, rat poison, rat bait, rat terrier, rabbit food")
    )


def is_about_human_health(text: str, patient: Patient) -> bool:
    names_pet = has_term(text, "dog, puppy, pup, cat, kitten, pet, vet") or bool(
        patient.name and patient.name.lower() in text.lower()
    )
    if has_term(text, "can i take") and has_term(text, "i have a $ailment, ive got a $ailment"):
        return True
    if names_pet:
        return False
    is_about_owner = has_term(text, OWNER_HEALTH) and not has_term(text, PRONOUNS)
    return is_about_owner or has_term(text, "$relative has a $ailment, $relative has $ailment")


def choose_subject(text: str, patient: Patient) -> Patient:
    """Return the animal that `text` asks about: this pet, the other species, or a young one."""
    if patient.age_months is None:
        patient = replace(patient, age_months=ADULT_AGE_MONTHS)
    if has_term(text, PRONOUNS):
        return patient
    animal_text = SPECIES_PRODUCT.sub("", text)
    named_species = [name for name, words in SPECIES_WORDS.items() if has_term(animal_text, words)]
    if len(named_species) == 1 and named_species[0] is not patient.species:
        patient = Patient(species=named_species[0], age_months=ADULT_AGE_MONTHS)
    if has_term(animal_text, "$young") and (patient.age_months or 0) >= 12:
        return Patient(species=patient.species, age_months=YOUNG_AGE_MONTHS)
    return patient
