from datetime import datetime

import pytest
from sqlalchemy import Integer, literal, select

from tabbas.clock import get_lagos_date
from tabbas.extensions import db
from tabbas.targets.variance import build_target_variance
from tests.rule_cases import load_rule_cases

CASES = load_rule_cases("targetVariance")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_target_variance_matches_the_shared_case(case):
    today = get_lagos_date(datetime.fromisoformat(case["now"]))
    approved_count, target_count = (
        literal(case[name], Integer) for name in ("approvedCount", "targetCount")
    )

    variance = build_target_variance(approved_count, target_count, case["month"], today)

    assert db.session.scalar(select(variance)) == case["expected"]
