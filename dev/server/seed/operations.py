"""Prospects, revisits, issues, messages and a deletion request."""

from uuid import uuid4

from seed.fieldwork import Fieldwork
from seed.timeline import commit_at, get_time_ago, get_time_of_day
from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.issues.models import Issue, IssueType
from tabbas.issues.service import acknowledge_issue, resolve_issue
from tabbas.messages.models import Message, Thread
from tabbas.privacy.schemas import DeletionRequestUpsert
from tabbas.privacy.service import save_deletion_request
from tabbas.providers.models import Provider
from tabbas.revisits.models import Revisit

# (day offset, hour, reason)
REVISITS = [
    (-1, 16, "Shop was closed"),
    (0, 11.5, "Collect CAC certificate"),
    (0, 14, "Owner was away"),
    (1, 9, "Bring the NIN slip"),
    (3, 13, "Wants to ask a partner first"),
]

# (hours ago, is from the agent, body)
MAIN_THREAD = [
    (
        30,
        False,
        "Your target for this month is 40. Sabo and Tejuosho markets are the best places to start.",
    ),
    (29, True, "Noted, thank you. I will start with Sabo."),
    (2.8, False, "The NIN photo for Bisi Couture is blurred. Can you retake it today?"),
    (2.7, True, "Yes, I pass there later."),
    (2.6, False, "Thank you. Everything else is fine."),
]
OTHER_THREADS: list[list[tuple[float, bool, str]]] = [
    [(4, True, "One provider has moved two streets down. Should I move the pin?")],
    [
        (52, True, "The network is poor in Zone 4, so my photos may arrive late."),
        (51, False, "No problem. They will send when you have signal."),
    ],
    [(0.5, True, "Can I get more consent leaflets for next week?")],
]


def seed_prospects(fieldwork: Fieldwork, prospect_count: int) -> list[Provider]:
    return [
        fieldwork.add_provider(next(fieldwork.businesses), get_time_of_day(-7 - index % 3, 10))
        for index in range(prospect_count)
    ]


def seed_revisits(fieldwork: Fieldwork, providers: list[Provider]) -> None:
    for index, (provider, (day_offset, hour, reason)) in enumerate(
        zip(providers, REVISITS, strict=False)
    ):
        fieldwork.record_visit(
            provider, get_time_of_day(-2 - index, 17), "Road closed" if index == 2 else None
        )
        due_at = get_time_of_day(day_offset, hour)
        db.session.add(
            Revisit(
                agent_id=fieldwork.agent.id,
                provider_id=provider.id,
                due_at=due_at,
                reason=reason,
                done=False,
            )
        )


def add_issue(
    agent: Account,
    hours_ago: float,
    issue_type: IssueType,
    text: str,
    provider: Provider | None = None,
) -> Issue:
    issue = Issue(
        agent_id=agent.id,
        provider_id=provider.id if provider else None,
        type=issue_type,
        text=text,
        created_at=get_time_ago(hours_ago),
    )
    db.session.add(issue)
    db.session.flush()
    return issue


def seed_issues(
    agent: Account, other_agent: Account, reviewer: Account, provider: Provider
) -> None:
    add_issue(
        agent,
        2,
        IssueType.ACCESS,
        "Tejuosho market gate is locked until the traders' meeting ends.",
    )
    add_issue(other_agent, 6, IssueType.APP, "The camera is slow to open on my phone.")
    acknowledged = add_issue(
        agent,
        27,
        IssueType.PROVIDER_UNREACHABLE,
        "The phone has been off for three days and the shop is shut.",
        provider,
    )
    resolved = add_issue(
        agent, 98, IssueType.DOCUMENT, "One provider has only a paper NIN slip. Is that accepted?"
    )
    with commit_at(get_time_ago(25)):
        acknowledge_issue(reviewer, acknowledged.id)
    with commit_at(get_time_ago(96)):
        resolve_issue(reviewer, resolved.id, "Yes. Photograph the whole slip, laid flat.")


def seed_thread(agent: Account, reviewer: Account, entries: list[tuple[float, bool, str]]) -> None:
    """The last message is unread."""
    for hours_ago, is_from_agent, body in entries:
        sender = agent if is_from_agent else reviewer
        message = Message(
            agent_id=agent.id,
            sender_id=sender.id,
            sender_name=sender.display_name,
            body=body,
            sent_at=get_time_ago(hours_ago),
        )
        db.session.add(message)
        db.session.flush()
    read_sequence = message.sequence - 1
    db.session.add(
        Thread(id=agent.id, agent_read_sequence=read_sequence, reviewer_read_sequence=read_sequence)
    )


def seed_deletion_request(agent: Account, provider: Provider) -> None:
    upsert = DeletionRequestUpsert(
        provider_id=provider.id, note="The owner is closing the shop and asked to be removed."
    )
    with commit_at(get_time_ago(20)):
        save_deletion_request(agent, uuid4(), upsert)
