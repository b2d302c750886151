import json
import runpy
from datetime import date

from pawlantern.clinical.answers import SectionKind
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.emergency_guide import build_emergency_guide
from pawlantern.clinical.protocols import build_triage_answer


def get_first_aid_texts(complaint):
    answer = build_triage_answer(complaint, [], PetContext(Patient(), date(2027, 1, 10)))
    (section,) = [entry for entry in answer.sections if entry.kind is SectionKind.FIRST_AID]
    return [statement.text for statement in section.statements]


def test_each_sign_shows_the_same_first_aid_as_the_answer():
    steps_by_id = {
        sign.id: [step.text for step in sign.steps] for sign in build_emergency_guide().signs
    }

    assert steps_by_id == {sign_id: get_first_aid_texts(sign_id) for sign_id in steps_by_id}


def test_guide_covers_the_six_emergency_categories():
    assert {sign.id for sign in build_emergency_guide().signs} >= {
        "breathing-difficulty",
        "collapse",
        "seizure",
        "suspected-poisoning",
        "bloat",
        "urinary-blockage",
    }


def test_poison_lines_cover_the_supported_regions():
    regions = {region for line in build_emergency_guide().poison_lines for region in line.regions}

    assert regions == {"US", "CA", "GB", "AU", "NZ"}


def test_export_prints_camel_case_json(capsys):
    runpy.run_module("pawlantern.export_emergency_guide", run_name="__main__")

    assert list(json.loads(capsys.readouterr().out)) == ["poisonLines", "signs"]
