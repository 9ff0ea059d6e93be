import json
from pathlib import Path

import pytest


@pytest.fixture
def vectors():
    """Cases that the app's tests run too."""
    return lambda name: json.loads((Path(__file__).parents[2] / "__tests__" / "vectors" / f"{name}.json").read_text())
