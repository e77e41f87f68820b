import json
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.commands import run_command
from tests.factories import create_provider
from tests.payloads import build_jpeg


@pytest.fixture
def archive_path(records, tmp_path):
    path = tmp_path / "export.zip"
    run_command("providers", "export", records.provider.id, "--output", path)
    return path


def read_export_data(archive_path):
    with ZipFile(archive_path) as archive:
        return json.loads(archive.read("data.json"))


def test_export_has_the_unmasked_numbers(archive_path):
    assert read_export_data(archive_path)["packages"][0]["bvn"] == "22000004821"


def test_export_has_the_registry_values(archive_path):
    assert read_export_data(archive_path)["registryRecords"][0]["dob"] == "1991-11-04"


def test_export_has_the_decrypted_photos(records, archive_path):
    with ZipFile(archive_path) as archive:
        photos = {archive.read(name) for name in archive.namelist() if name.endswith(".jpg")}

    assert photos == {build_jpeg(media.id) for media in records.package.media}


def test_only_the_owner_can_read_the_export(archive_path):
    assert archive_path.stat().st_mode & 0o777 == 0o600


def test_export_does_not_overwrite_a_file(records, archive_path):
    result = run_command("providers", "export", records.provider.id, "--output", archive_path)

    assert (result.exit_code, "File exists" in result.output) == (1, True)


def test_export_names_an_unknown_provider():
    provider_id = uuid4()

    result = run_command("providers", "export", provider_id)

    assert result.output == f"Error: provider {provider_id} does not exist\n"


def test_find_prints_the_id_of_each_match(agent):
    create_provider(agent)
    provider = create_provider(agent, businessName="Ọláyínká Stores")

    rows = run_command("providers", "find", "olayinka").output.splitlines()[1:]

    assert [row.split()[0] for row in rows] == [str(provider.id)]
