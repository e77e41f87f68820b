"""A scripted verification partner, and builders for packages that can be verified."""

from datetime import date, timedelta

from tabbas.accounts.models import Account
from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.packages.schemas import PackageMedia, PackageUpsert
from tabbas.packages.service import save_package
from tabbas.verification.name_tokens import PersonName
from tabbas.verification.records import BusinessRecord, PersonRecord
from tests.factories import commit_row, create_package, upload_package_media

# These match the defaults of tests.payloads.
PERSON = PersonRecord(name=PersonName("KINGSLEY", "CHIDI", "OBI"), dob=date(1991, 11, 4))
BUSINESS = BusinessRecord(name="KINGS CUT BARBERS LIMITED", status="Active")


class ScriptedPartner:
    """Answers with PERSON or BUSINESS, unless outcomes has an entry for the number.

    An entry is a record, None for not found, an exception to raise or a function to call.
    """

    def __init__(self, outcomes=None):
        self.outcomes = outcomes or {}
        self.requested_numbers = []

    def fetch_record(self, number, default_record):
        self.requested_numbers.append(number)
        outcome = self.outcomes.get(number, default_record)
        if isinstance(outcome, Exception):
            raise outcome
        return outcome() if callable(outcome) else outcome

    def fetch_bvn_record(self, bvn):
        return self.fetch_record(bvn, PERSON)

    def fetch_nin_record(self, nin):
        return self.fetch_record(nin, PERSON)

    def fetch_cac_record(self, cac_number):
        return self.fetch_record(cac_number, BUSINESS)


def create_consented_draft(agent, **overrides):
    """Create a package as Verify now does, with its signature stored."""
    return upload_package_media(create_package(agent, kinds=(), queuedAt=None, **overrides))


def update_package(package, queued_at=None, **changes):
    """Push the package again with changes, under PackageUpsert's attribute names."""
    names = PackageUpsert.model_fields.keys() - {"queued_at"}
    fields = {name: getattr(package, name) for name in names}
    fields["media"] = [
        PackageMedia.model_validate(media, from_attributes=True) for media in package.media
    ]
    upsert = PackageUpsert(**fields | changes, queued_at=queued_at)
    agent = db.session.get_one(Account, package.agent_id)
    return commit_row(save_package(agent, package.id, upsert, package.version + 1, timedelta()))


def submit_again(package, **changes):
    return update_package(package, queued_at=get_current_time(), **changes)


def get_check(package, kind):
    """Return the status and the reasons of one check."""
    [check] = [check for check in package.checks if check["kind"] == kind]
    return check["status"], check["reasons"]
