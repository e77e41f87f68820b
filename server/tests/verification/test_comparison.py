from datetime import date

import pytest

from tabbas.verification.comparison import (
    compare_business_names,
    compare_business_status,
    compare_dates,
)


@pytest.mark.parametrize(
    ("submitted_date", "expected"),
    [
        (date(1991, 11, 4), None),
        (date(1991, 4, 11), "dob_transposed"),
        (date(1992, 4, 11), "dob_mismatch"),
        (date(1991, 11, 5), "dob_mismatch"),
    ],
)
def test_dates_must_be_equal(submitted_date, expected):
    assert compare_dates(submitted_date, date(1991, 11, 4)) == expected


@pytest.mark.parametrize(
    ("submitted_name", "record_name", "expected"),
    [
        ("Lens & Light Studio", "LENS AND LIGHT STUDIO LIMITED", None),
        ("King's Cut Ltd.", "KINGS CUT ENTERPRISES", None),
        ("CoolAir Services", "COOL AIR SERVICES", None),
        ("Kings Cut", "KINGS CUT BARBERS", "business_name_mismatch"),
        ("Enterprises", "LIMITED", "business_name_mismatch"),
    ],
)
def test_business_names_ignore_legal_form_and_punctuation(submitted_name, record_name, expected):
    assert compare_business_names(submitted_name, record_name) == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [("ACTIVE", None), ("Not Active", "business_inactive"), ("Inactive", "business_inactive")],
)
def test_only_the_status_active_passes(status, expected):
    assert compare_business_status(status) == expected
