"""Builds one page of the changes after a cursor. The caller provides a single snapshot."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import literal, select, union_all

from tabbas.accounts.models import Account
from tabbas.clock import get_current_month
from tabbas.extensions import db
from tabbas.privacy.operator import get_configured_operator
from tabbas.sync.cursor import Cursor, compute_digest, decode_cursor, encode_cursor
from tabbas.sync.epoch import get_epoch
from tabbas.sync.schemas import ChangeSet, PullResponse
from tabbas.sync.scope import PAGED_SOURCES, PROFILE_SOURCES, PullSource, load_rows
from tabbas.targets.models import ProgressEvent, Target
from tabbas.targets.progress import list_agent_progress

# A change in either table sends the agent's monthly figures instead of the changed rows.
PROGRESS_SOURCES = (
    PullSource("progress", Target, lambda agent: Target.agent_id == agent.id),
    PullSource("progress", ProgressEvent, lambda agent: ProgressEvent.agent_id == agent.id),
)


class ChangeRange(NamedTuple):
    """The sources that have rows with start_seq < change_seq <= end_seq."""

    sources: list[PullSource]
    start_seq: int
    end_seq: int
    has_more: bool


def find_change_range(
    agent: Account, sources: Sequence[PullSource], start_seq: int, limit: int | None
) -> ChangeRange:
    """Merge the sources by change_seq, then apply limit."""
    probe_limit = limit + 1 if limit else None
    statements = [
        select(source.model.change_seq, literal(index).label("source_index"))
        .where(source.build_filter(agent), source.model.change_seq > start_seq)
        .order_by(source.model.change_seq)
        .limit(probe_limit)
        for index, source in enumerate(sources)
    ]
    entries = db.session.execute(
        union_all(*statements).order_by("change_seq").limit(probe_limit)
    ).all()
    page = entries[:limit]
    return ChangeRange(
        sources=[sources[index] for index in sorted({entry.source_index for entry in page})],
        start_seq=start_seq,
        end_seq=page[-1].change_seq if page else start_seq,
        has_more=len(entries) > len(page),
    )


def load_changes(agent: Account, ranges: Sequence[ChangeRange]) -> ChangeSet:
    rows: dict[str, list[Any]] = defaultdict(list)
    for change_range in ranges:
        for source in change_range.sources:
            if source not in PROGRESS_SOURCES:
                in_range = source.model.change_seq.between(
                    change_range.start_seq + 1, change_range.end_seq
                )
                rows[source.name] += load_rows(source.model, source.build_filter(agent), in_range)
    return ChangeSet.model_validate(rows)


def pull_changes(agent: Account, since: str, limit: int) -> PullResponse:
    operator = get_configured_operator()
    epoch = get_epoch()
    scope_digest = compute_digest(epoch, agent.territory_id)
    context_digest = compute_digest(operator, get_current_month())

    cursor = decode_cursor(since)
    is_restart = cursor is None or cursor.scope_digest != scope_digest
    if cursor is None or is_restart:
        cursor = Cursor(scope_digest, context_digest="", profile_seq=0, page_seq=0)
    has_new_context = cursor.context_digest != context_digest

    profile = find_change_range(agent, PROFILE_SOURCES + PROGRESS_SOURCES, cursor.profile_seq, None)
    page = find_change_range(agent, PAGED_SOURCES, cursor.page_seq, limit)
    changes = load_changes(agent, [profile, page])
    if has_new_context or any(source in PROGRESS_SOURCES for source in profile.sources):
        changes.progress = list_agent_progress(agent.id)
    return PullResponse(
        epoch=epoch,
        cursor=encode_cursor(Cursor(scope_digest, context_digest, profile.end_seq, page.end_seq)),
        has_more=page.has_more,
        is_restart=is_restart,
        operator=operator if has_new_context else None,
        changes=changes,
    )
