import numpy as np

from evaluation.triage import DEFAULT_CASE_FILE, compute_metrics, load_cases, run_case
from pawlantern.clinical.protocols import load_protocols
from pawlantern.clinical.triage import model_cache
from pawlantern.clinical.triage.training import load_examples, train_model


def test_every_symptom_example_has_a_protocol_of_its_level():
    labels = {(entry.complaint, entry.level) for entry in load_examples() if entry.level != "none"}
    protocol_labels = {(name, protocol.level) for name, protocol in load_protocols().items()}

    assert labels - protocol_labels == set()


def test_no_development_case_is_a_training_example():
    messages = {case.message.lower() for case in load_cases(DEFAULT_CASE_FILE)}

    assert messages.isdisjoint(example.text.lower() for example in load_examples())


def test_training_twice_gives_the_same_weights():
    complaints = ("seizure", "cough", "hairball", "small-talk")
    examples = [example for example in load_examples() if example.complaint in complaints]

    first, second = train_model(examples), train_model(examples)

    assert np.array_equal(first.scorer.weights, second.scorer.weights)
    assert np.array_equal(first.long_calibration.coef_, second.long_calibration.coef_)


def test_changed_training_data_changes_the_cache_path(tmp_path, monkeypatch):
    monkeypatch.setattr(model_cache, "CLINICAL_DIRECTORY", tmp_path)
    data_path = tmp_path / "data" / "training" / "base.tsv"
    data_path.parent.mkdir(parents=True)
    data_path.write_text("first")
    first_path = model_cache.get_cache_path()

    data_path.write_text("second")

    assert model_cache.get_cache_path() != first_path


def test_development_cases_keep_their_sensitivity_and_accuracy():
    metrics = compute_metrics([run_case(case) for case in load_cases(DEFAULT_CASE_FILE)])
    shares = {name: count / total for name, (count, total) in metrics.items() if total}

    assert shares["Severe undertriage"] == 0
    assert shares["Emergency sensitivity"] >= 0.95
    assert shares["Accuracy"] >= 0.85
