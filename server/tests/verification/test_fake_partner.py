import pytest

from fake_partner import OUTCOMES, connect_in_process, create_fake_partner
from tabbas.packages.check_runner import run_checks
from tests.verification_support import create_consented_draft, get_check

FIELD_NAMES = {"bvn": "bvn", "nin": "nin", "cac": "cacNumber"}


@pytest.fixture(scope="module")
def partner(settings):
    return connect_in_process(create_fake_partner(settings))


def test_unlisted_numbers_match_the_submitted_details(agent, partner):
    draft = create_consented_draft(
        agent, fullName="Alhaja Ọláyínká Abdul Rahman", dob="1975-02-28", cacNumber="BN77"
    )

    run_checks(draft.id, partner)

    assert [check["status"] for check in draft.checks] == ["match"] * 3


@pytest.mark.parametrize(
    ("outcome", "kind", "expected"),
    [
        ("match", "nin", ("match", [])),
        ("nameMismatch", "bvn", ("mismatch", ["name_mismatch"])),
        ("nameMismatch", "cac", ("mismatch", ["business_name_mismatch"])),
        ("partialNameMatch", "nin", ("mismatch", ["partial_name_match"])),
        ("dobMismatch", "nin", ("mismatch", ["dob_mismatch"])),
        ("businessInactive", "cac", ("mismatch", ["business_inactive"])),
        ("notFound", "bvn", ("mismatch", ["not_found"])),
        ("partnerDown", "bvn", ("pending", [])),
        ("noBalance", "nin", ("error", ["partner_unavailable"])),
    ],
)
def test_listed_number_gives_its_outcome(agent, partner, outcome, kind, expected):
    draft = create_consented_draft(agent, **{FIELD_NAMES[kind]: OUTCOMES[outcome][kind]})

    run_checks(draft.id, partner)

    assert get_check(draft, kind) == expected
