from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.extensions import db
from tabbas.providers.service import get_agent_provider
from tabbas.revisits.models import Revisit
from tabbas.revisits.schemas import RevisitUpsert
from tabbas.tombstones.models import TombstoneKind
from tabbas.tombstones.service import record_tombstone


def save_revisit(agent: Account, revisit_id: UUID, upsert: RevisitUpsert) -> Revisit:
    provider = get_agent_provider(agent, upsert.provider_id)
    revisit = find_owned_row(Revisit, revisit_id, agent) or Revisit(
        id=revisit_id, agent_id=agent.id
    )
    revisit.provider_id = provider.id
    revisit.due_at = upsert.due_at
    revisit.reason = upsert.reason
    revisit.done = upsert.done
    db.session.add(revisit)
    return revisit


def delete_revisit(agent: Account, revisit_id: UUID) -> None:
    if revisit := find_owned_row(Revisit, revisit_id, agent):
        db.session.delete(revisit)
        record_tombstone(TombstoneKind.REVISIT_DELETED, revisit_id, agent.id)
