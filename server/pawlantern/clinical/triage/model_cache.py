"""The trained model's cache file. Running this module trains the model if the file is missing."""

import hashlib
import subprocess
import sys
from functools import cache
from pathlib import Path
from uuid import uuid4

import joblib
import sklearn

from pawlantern.clinical.data_files import DATA_DIRECTORY
from pawlantern.clinical.triage.model import TriageModel
from pawlantern.clinical.triage.training import load_examples, train_model

CLINICAL_DIRECTORY = DATA_DIRECTORY.parent
SERVER_DIRECTORY = CLINICAL_DIRECTORY.parents[1]
CACHE_DIRECTORY = SERVER_DIRECTORY / ".cache"
RETAINED_FILE_COUNT = 4

TRAINING_MODULES = (
    "features ingestion model patterns reading red_flags rule_data scope spelling tokens training"
)
# The files that determine the trained model, relative to `CLINICAL_DIRECTORY`.
INPUT_PATTERNS = (
    "data/training/*",
    "data/triage/concepts/*.yaml",
    "data/triage/red-flags/*.yaml",
    "data/triage/visit-signs.yaml",
    "data/substances/*.yaml",
    "data/substance-look-alikes.yaml",
    "substances.py",
    *(f"triage/{module}.py" for module in TRAINING_MODULES.split()),
)


def get_cache_path() -> Path:
    digest = hashlib.sha256(sklearn.__version__.encode())
    for pattern in INPUT_PATTERNS:
        for path in sorted(CLINICAL_DIRECTORY.glob(pattern)):
            digest.update(path.read_bytes())
    return CACHE_DIRECTORY / f"triage-{digest.hexdigest()[:16]}.joblib"


def write_model(cache_path: Path) -> None:
    """Train the model, write it to `cache_path` atomically and delete the oldest cache files."""
    model = train_model(load_examples())
    cache_path.parent.mkdir(exist_ok=True)
    temporary_path = cache_path.with_suffix(f".{uuid4().hex}.tmp")
    joblib.dump(model, temporary_path)
    temporary_path.replace(cache_path)
    paths = sorted(cache_path.parent.glob("triage-*.joblib"), key=lambda path: path.stat().st_mtime)
    for path in paths[:-RETAINED_FILE_COUNT]:
        path.unlink(missing_ok=True)


@cache
def load_model() -> TriageModel:
    cache_path = get_cache_path()
    if not cache_path.exists():
        # A subprocess returns the memory of training to the system, which this one would keep.
        command = [sys.executable, "-m", __name__, str(cache_path)]
        subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    # Memory-mapped, so that the processes of one host share the weights.
    model: TriageModel = joblib.load(cache_path, mmap_mode="r")
    return model


if __name__ == "__main__":
    output_path = Path(sys.argv[1]) if len(sys.argv) > 1 else get_cache_path()
    if not output_path.exists():
        write_model(output_path)
