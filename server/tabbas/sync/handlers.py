"""Routes each push item to the service of its feature."""

from datetime import timedelta
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError

from tabbas.accounts.models import Account
from tabbas.errors import InvalidInputError, convert_validation_error
from tabbas.extensions import Base, db
from tabbas.issues.models import Issue
from tabbas.issues.schemas import IssueUpsert
from tabbas.issues.service import save_issue
from tabbas.messages.models import Message
from tabbas.messages.schemas import MessageUpsert, ThreadUpsert
from tabbas.messages.service import save_agent_message, save_agent_read_position
from tabbas.packages.models import Package
from tabbas.packages.schemas import PackageUpsert
from tabbas.packages.service import delete_package, save_package
from tabbas.privacy.schemas import DeletionRequestUpsert
from tabbas.privacy.service import save_deletion_request
from tabbas.providers.models import Provider
from tabbas.providers.schemas import ProviderUpsert
from tabbas.providers.service import save_provider
from tabbas.revisits.models import Revisit
from tabbas.revisits.schemas import RevisitUpsert
from tabbas.revisits.service import delete_revisit, save_revisit
from tabbas.sync.schemas import ChangeSet, PushEntity, PushItem
from tabbas.visits.models import Visit
from tabbas.visits.schemas import VisitUpsert
from tabbas.visits.service import save_visit

Payload = TypeVar("Payload", bound=BaseModel)

# The ChangeSet field and the model of each entity whose current copy a result carries.
RESULT_MODELS: dict[PushEntity, tuple[str, type[Any]]] = {
    PushEntity.PROVIDER: ("providers", Provider),
    PushEntity.VISIT: ("visits", Visit),
    PushEntity.PACKAGE: ("packages", Package),
    PushEntity.REVISIT: ("revisits", Revisit),
    PushEntity.ISSUE: ("issues", Issue),
    PushEntity.MESSAGE: ("messages", Message),
}


def parse_payload(item: PushItem, schema: type[Payload]) -> Payload:
    try:
        return schema.model_validate(item.payload)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def apply_upsert(agent: Account, item: PushItem, clock_skew: timedelta) -> Base | None:
    """Return the saved row, if the entity has one that devices hold."""
    match item.entity:
        case PushEntity.PROVIDER:
            return save_provider(agent, item.entity_id, parse_payload(item, ProviderUpsert))
        case PushEntity.VISIT:
            return save_visit(agent, item.entity_id, parse_payload(item, VisitUpsert))
        case PushEntity.PACKAGE:
            if item.version is None:
                raise InvalidInputError("version is required for a package", field="version")
            upsert = parse_payload(item, PackageUpsert)
            return save_package(agent, item.entity_id, upsert, item.version, clock_skew)
        case PushEntity.REVISIT:
            return save_revisit(agent, item.entity_id, parse_payload(item, RevisitUpsert))
        case PushEntity.ISSUE:
            return save_issue(agent, item.entity_id, parse_payload(item, IssueUpsert))
        case PushEntity.MESSAGE:
            return save_agent_message(agent, item.entity_id, parse_payload(item, MessageUpsert))
        case PushEntity.THREAD:
            save_agent_read_position(agent, item.entity_id, parse_payload(item, ThreadUpsert))
        case PushEntity.DELETION_REQUEST:
            save_deletion_request(agent, item.entity_id, parse_payload(item, DeletionRequestUpsert))
    return None


def apply_delete(agent: Account, item: PushItem) -> None:
    match item.entity:
        case PushEntity.PACKAGE:
            delete_package(agent, item.entity_id)
        case PushEntity.REVISIT:
            delete_revisit(agent, item.entity_id)
        case _:
            raise InvalidInputError(f"entity {item.entity} cannot be deleted", field="op")


def load_current_copy(item: PushItem, saved_row: Base | None) -> ChangeSet:
    """The caller must have authorized the agent for item.entity_id."""
    if item.entity not in RESULT_MODELS:
        return ChangeSet()
    field_name, model = RESULT_MODELS[item.entity]
    row = saved_row or db.session.get(model, item.entity_id)
    if row is None or (isinstance(row, Provider) and row.erased_at):
        return ChangeSet()
    return ChangeSet.model_validate({field_name: [row]})
