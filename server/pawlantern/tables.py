"""The metadata of every table. Importing a models module registers its tables."""

from importlib import import_module
from pathlib import Path

from pawlantern.core.database import Base

for models_path in Path(__file__).parent.glob("*/models.py"):
    import_module(f"pawlantern.{models_path.parent.name}.models")

metadata = Base.metadata
