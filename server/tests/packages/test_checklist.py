from datetime import datetime
from uuid import uuid4

import pytest

from tabbas.packages.checklist import list_incomplete_steps
from tabbas.packages.schemas import PackageUpsert
from tabbas.visits.models import Visit
from tests.payloads import build_package_media, build_package_payload
from tests.rule_cases import load_rule_cases

RULE_CASES = load_rule_cases("checklist")


def build_upsert(values):
    payload = build_package_payload(
        Visit(id=uuid4(), provider_id=uuid4()),
        kinds=values["documentKinds"],
        dob=values["dob"],
        categoryIds=[f"category-{index}" for index in range(values["categoryCount"])],
    )
    signature, *documents = payload["media"]
    profiles = [
        build_package_media("profile", source=source) for source in values["profileSources"]
    ]
    portfolio = [
        build_package_media("portfolio", caption=values["caption"])
        for _ in range(values["portfolioCount"])
    ]
    signatures = [signature] if values["hasSignature"] else []
    return PackageUpsert.model_validate(
        payload | {"media": documents + profiles + portfolio + signatures}
    )


def build_visit(values):
    return Visit(
        at=datetime.fromisoformat(values["at"]),
        flagged=values["flagged"],
        flag_reason=values["flagReason"],
    )


@pytest.mark.parametrize("case", RULE_CASES["cases"], ids=lambda case: case["name"])
def test_list_incomplete_steps(case):
    values = RULE_CASES["completePackage"] | case["changes"]
    visit = values["visit"] and build_visit(values["visit"])

    steps = list_incomplete_steps(
        build_upsert(values), visit, values["phone"], datetime.fromisoformat(values["submittedAt"])
    )

    assert steps == case["expectedSteps"]
