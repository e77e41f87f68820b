import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import select

from tabbas.extensions import db
from tabbas.media.models import Media
from tabbas.media.service import append_part
from tabbas.media.storage import read_media_file
from tabbas.verification.models import RegistryLookup
from tests.commands import run_command
from tests.payloads import build_jpeg
from tests.privacy_factories import create_provider_records

OLD_KEY, NEW_KEY = Fernet.generate_key().decode(), Fernet.generate_key().decode()


@pytest.fixture
def set_keys(settings, monkeypatch):
    return lambda *keys: monkeypatch.setattr(settings, "encryption_keys", SecretStr(",".join(keys)))


@pytest.fixture(autouse=True)
def records(agent, set_keys):
    set_keys(OLD_KEY)
    return create_provider_records(agent)


@pytest.fixture
def replace_key(set_keys):
    def rotate_and_remove_old_key():
        set_keys(NEW_KEY, OLD_KEY)
        run_command("keys", "rotate")
        set_keys(NEW_KEY)

    return rotate_and_remove_old_key


def test_new_key_alone_decrypts_the_columns(records, replace_key):
    replace_key()

    assert (records.package.bvn, records.package.dob) == ("22000004821", "1991-11-04")
    assert "KINGSLEY" in db.session.scalar(select(RegistryLookup.record))


def test_new_key_alone_decrypts_the_photos(records, replace_key):
    replace_key()

    media_id = records.package.signature_media_id
    assert read_media_file(media_id) == build_jpeg(media_id)


def test_partial_upload_completes_after_a_rotation(records, replace_key):
    media = db.session.get_one(Media, records.issue.media_id)
    content = build_jpeg(media.id)
    append_part(media, 0, content[:100])

    replace_key()
    append_part(media, 100, content[100:])

    assert media.is_uploaded


def test_second_rotation_changes_nothing(replace_key):
    replace_key()

    assert "0 rows and 0 files" in run_command("keys", "rotate").output


def test_rotation_without_the_old_key_names_the_unreadable_row(set_keys):
    set_keys(NEW_KEY)

    result = run_command("keys", "rotate")

    assert "no key in ENCRYPTION_KEYS decrypts package" in result.output


def test_rotation_without_the_old_key_loses_nothing(records, set_keys):
    set_keys(NEW_KEY)

    run_command("keys", "rotate")

    set_keys(OLD_KEY)
    assert records.package.bvn == "22000004821"
