from datetime import datetime

import pytest

from tabbas.clock import get_lagos_date
from tabbas.targets.variance import compute_target_variance
from tests.rule_cases import load_rule_cases

CASES = load_rule_cases("targetVariance")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_target_variance_matches_the_shared_case(case):
    today = get_lagos_date(datetime.fromisoformat(case["now"]))

    variance = compute_target_variance(
        case["approvedCount"], case["targetCount"], case["month"], today
    )

    assert variance == case["expected"]
