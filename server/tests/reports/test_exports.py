import csv
from datetime import UTC, datetime
from io import StringIO

import pytest

from tabbas.media.storage import delete_media_file
from tabbas.targets.service import set_agent_target
from tests.commands import run_command
from tests.factories import create_agent, create_package
from tests.payloads import build_jpeg
from tests.review_factories import review_package
from tests.tracking_factories import create_named_package, erase_provider_of, hide_provider_of


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 19, 9, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def approved_package(agent, reviewer):
    return review_package(reviewer, create_package(agent), "approved")


def parse_csv(text):
    return list(csv.DictReader(StringIO(text)))


def export_targets(*options):
    return run_command("reports", "export-targets", "--month", "2027-01", *options)


def export_providers(photo_directory, since="2027-01-01"):
    return run_command(
        "reports", "export-providers", "--since", since, "--photo-directory", photo_directory
    )


@pytest.mark.usefixtures("approved_package")
def test_target_export_has_a_row_for_each_agent(agent, reviewer):
    set_agent_target(reviewer, "2027-01", agent.id, 10)
    create_package(agent)

    assert parse_csv(export_targets().stdout) == [
        {
            "month": "2027-01",
            "territory": "Yaba",
            "agent_code": agent.agent_code,
            "agent_name": "Amaka Okafor",
            "target": "10",
            "submitted": "2",
            "approved": "1",
            "target_variance": "-5",
        }
    ]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1"])
def test_text_that_would_start_a_formula_stays_text(territory, name):
    create_agent(territory, name)

    [row] = parse_csv(export_targets().stdout)

    assert row["agent_name"] == f"'{name}"


def test_output_file_keeps_quotes_commas_and_tone_marks(territory, tmp_path):
    name = 'Ọláyínká "Yinka", Jr'
    create_agent(territory, name)

    export_targets("--output", tmp_path / "targets.csv")

    [row] = parse_csv((tmp_path / "targets.csv").read_text("utf-8"))
    assert row["agent_name"] == name


@pytest.mark.parametrize(
    "arguments",
    [
        ("export-targets", "--month", "2027-13"),
        ("export-targets", "--month", "9999-12"),
        ("export-providers", "--since", "19/01/2027"),
    ],
)
def test_invalid_date_is_refused_by_option_name(arguments):
    result = run_command("reports", *arguments)

    assert result.exit_code == 2
    assert f"Invalid value for '{arguments[1]}'" in result.stderr


def test_provider_export_lists_only_visible_approved_providers(agent, reviewer, tmp_path):
    create_named_package(agent, "Submitted")
    review_package(reviewer, create_named_package(agent, "Rejected"), "rejected")
    review_package(reviewer, create_named_package(agent, "Approved"), "approved")
    hide_provider_of(review_package(reviewer, create_package(agent), "approved"))
    erase_provider_of(review_package(reviewer, create_package(agent), "approved"))

    rows = parse_csv(export_providers(tmp_path).stdout)

    assert [row["business_name"] for row in rows] == ["Approved"]


def test_provider_export_starts_at_midnight_in_lagos(clock, agent, reviewer, tmp_path):
    clock.move_to(datetime(2027, 1, 19, 22, 59, tzinfo=UTC))
    review_package(reviewer, create_package(agent), "approved")
    clock.move_to(datetime(2027, 1, 19, 23, 0, tzinfo=UTC))
    review_package(reviewer, create_package(agent), "approved")

    rows = parse_csv(export_providers(tmp_path, since="2027-01-20").stdout)

    assert [row["approved_on"] for row in rows] == ["2027-01-20"]


def test_provider_export_writes_only_the_profile_and_portfolio_photos(approved_package, tmp_path):
    contents = {media.kind: build_jpeg(media.id) for media in approved_package.media}

    [row] = parse_csv(export_providers(tmp_path).stdout)

    files = {str(path.relative_to(tmp_path)): path.read_bytes() for path in tmp_path.rglob("*.jpg")}
    assert files == {
        row["profile_photo"]: contents["profile"],
        row["portfolio_photos"]: contents["portfolio"],
    }


def test_provider_export_holds_no_identity_data(approved_package, tmp_path):
    package = approved_package

    output = export_providers(tmp_path).stdout

    assert str(package.provider_id) in output
    for value in (package.bvn, package.nin, package.full_name, package.dob):
        assert value not in output


@pytest.mark.usefixtures("approved_package")
def test_exported_phone_number_stays_text(tmp_path):
    [row] = parse_csv(export_providers(tmp_path).stdout)

    assert row["phone"] == "'+2348030000142"


def test_provider_export_fails_clearly_when_a_photo_file_is_missing(approved_package, tmp_path):
    delete_media_file(approved_package.media[-1].id)

    result = export_providers(tmp_path)

    assert result.exit_code == 1
    assert "the export is incomplete" in result.stderr
