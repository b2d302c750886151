from datetime import date

import pytest

from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.terms import Sex, Species
from pawlantern.clinical.turns import OwnerMessage


class Chat:
    """A conversation that passes each turn's state to the next, as the server does."""

    def __init__(self, patient):
        self.context = PetContext(patient, date(2027, 1, 10))
        self.turn = None

    @property
    def answer(self):
        return self.turn.answer

    @property
    def labels(self):
        return [option.label for option in self.answer.follow_up.options]

    def send(self, text, **flags):
        state = self.turn.state if self.turn else None
        self.turn = compose_turn(OwnerMessage(text, **flags), self.context, state)
        return self.answer

    def skip_to_checklist(self):
        while "None of these" not in self.labels:
            self.send("Not sure")

    def finish(self):
        """Reply with the last option, "None of these" or "Not sure", until a level arrives."""
        while self.answer.triage is None:
            self.send(self.labels[-1])
        return self.answer


@pytest.fixture
def create_chat():
    def create(**profile):
        defaults = {"name": "Luna", "species": Species.DOG, "age_months": 48, "sex": Sex.FEMALE}
        return Chat(Patient(**defaults | profile))

    return create


@pytest.fixture
def chat(create_chat):
    return create_chat()
