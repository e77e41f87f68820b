import pytest

from tabbas.territories.geometry import Coordinates
from tabbas.visits.geofence import CheckInResult, evaluate_check_in
from tests.rule_cases import load_rule_cases

RULE_CASES = load_rule_cases("geofence")


@pytest.mark.parametrize("case", RULE_CASES["cases"], ids=lambda case: case["name"])
def test_check_in_matches_the_shared_case(case):
    expected = case["expected"]

    result = evaluate_check_in(
        Coordinates(**case["device"]), Coordinates(**case["pin"]), RULE_CASES["polygon"]
    )

    assert result == CheckInResult(
        distance_m=pytest.approx(expected["distanceM"], abs=0.05),
        inside_territory=expected["insideTerritory"],
    )
