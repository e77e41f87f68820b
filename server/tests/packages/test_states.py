import json

import pytest

from dev_environment import PROJECT_DIRECTORY
from tabbas.packages.models import PackageState
from tabbas.packages.states import can_transition

TRANSITIONS = json.loads((PROJECT_DIRECTORY / "dev/rule-cases/packageTransitions.json").read_text())


@pytest.mark.parametrize("from_state", PackageState)
def test_exactly_the_listed_transitions_are_allowed(from_state):
    allowed_states = {state for state in PackageState if can_transition(from_state, state)}

    assert allowed_states == set(TRANSITIONS[from_state])
