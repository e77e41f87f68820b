import pytest

from tabbas.packages.models import PackageState
from tabbas.packages.states import can_transition
from tests.rule_cases import load_rule_cases

TRANSITIONS = load_rule_cases("packageTransitions")


@pytest.mark.parametrize("from_state", PackageState)
def test_exactly_the_listed_transitions_are_allowed(from_state):
    allowed_states = {state for state in PackageState if can_transition(from_state, state)}

    assert allowed_states == set(TRANSITIONS[from_state])
