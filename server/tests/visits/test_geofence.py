import json

import pytest

from dev_environment import PROJECT_DIRECTORY
from tabbas.territories.geometry import Coordinates
from tabbas.visits.geofence import CheckInResult, evaluate_check_in

RULE_CASES = json.loads((PROJECT_DIRECTORY / "dev/rule-cases/geofence.json").read_bytes())


@pytest.mark.parametrize("case", RULE_CASES["cases"], ids=lambda case: case["name"])
def test_check_in_matches_the_shared_case(case):
    expected = case["expected"]

    result = evaluate_check_in(
        Coordinates(**case["device"]), Coordinates(**case["pin"]), RULE_CASES["polygon"]
    )

    assert result == CheckInResult(
        distance_m=pytest.approx(expected["distanceM"], abs=0.05),
        inside_territory=expected["insideTerritory"],
        requires_reason=expected["requiresReason"],
    )
