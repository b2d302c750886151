"""What a brand name is, so that an answer names the product that the owner asked about."""

from functools import cache

from pawlantern.clinical.answers import Answer, Statement
from pawlantern.clinical.care_topics.composition import prepend_facts
from pawlantern.clinical.care_topics.terms import has_term, normalize_text
from pawlantern.clinical.data_files import DataModel, load_entries


class ProductGroup(DataModel):
    """Products of one kind. `description` completes the sentence "Frontline is ..."."""

    names: tuple[str, ...]
    description: str


@cache
def load_product_groups() -> list[ProductGroup]:
    return load_entries("care-products.yaml", ProductGroup)


def add_product_notes(answer: Answer, question: str) -> Answer:
    notes = tuple(
        Statement(f"{name} is {group.description}")
        for group in load_product_groups()
        for name in group.names
        if has_term(question, normalize_text(name))
    )
    return prepend_facts(answer, notes) if notes else answer
