"""Reports an agent's edit of an onboarded provider to the reviewers, as an issue.

The edit is not refused: it may have been saved offline before the approval, and only agents can
correct a provider.
"""

from uuid import uuid4

from tabbas.accounts.models import Account
from tabbas.audit.service import record_audit_event
from tabbas.clock import get_current_time
from tabbas.issues.models import IssueType
from tabbas.issues.schemas import IssueUpsert
from tabbas.issues.service import save_issue
from tabbas.providers.models import Provider
from tabbas.providers.schemas import ProviderRecord

ISSUE_HEADING = "Details changed after approval."


def format_details(provider: Provider | ProviderRecord) -> dict[str, str]:
    """Return each reviewed value under its label in the issue's text."""
    return {
        "business name": provider.business_name,
        "contact name": provider.contact_name or "empty",
        "phone": provider.phone or "empty",
        "address": provider.address or "empty",
        "pin": f"{provider.lat:.5f}, {provider.lng:.5f}",
    }


def report_edit_after_approval(
    provider: Provider, agent: Account, previous: ProviderRecord
) -> None:
    """The issue holds the values, because erasure deletes it and keeps the audit event."""
    before, after = format_details(previous), format_details(provider)
    labels = [label for label in before if before[label] != after[label]]
    if not labels:
        return
    lines = [f"{label.capitalize()}: was {before[label]}, now {after[label]}" for label in labels]
    upsert = IssueUpsert(
        provider_id=provider.id,
        type=IssueType.OTHER,
        text="\n".join([ISSUE_HEADING, *lines]),
        photo=None,
        created_at=get_current_time(),
    )
    save_issue(agent, uuid4(), upsert)
    record_audit_event(
        "provider.edited_after_approval", agent.id, provider.id, fields=",".join(labels)
    )
