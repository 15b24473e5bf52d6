"""Imports every domain's models, so that `metadata` is complete."""

from importlib import import_module
from pathlib import Path

from shiftmark.database import Base

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"shiftmark.{models_path.parent.name}.models")

metadata = Base.metadata
