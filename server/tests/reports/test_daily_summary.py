from datetime import timedelta

import time_machine

from tabbas.clock import get_current_time
from tabbas.notifications.tasks import send_operations_mail
from tabbas.reports.daily_summary import build_daily_summary
from tabbas.reports.tasks import send_daily_summary
from tabbas.task_queue import BEAT_SCHEDULE
from tests.factories import (
    commit_row,
    create_agent,
    create_package,
    create_provider,
    create_territory,
    create_visit,
)
from tests.operations_factories import create_issue, create_message


def test_summary_lists_the_queue_by_territory(agent):
    with time_machine.travel(get_current_time() - timedelta(days=3, hours=1)):
        create_package(agent)
    create_package(agent)

    _subject, body = build_daily_summary()

    [line] = [line for line in body.splitlines() if line.startswith("- Yaba: 2 waiting")]
    assert line.endswith("oldest 3 days")


def test_queue_omits_the_package_of_a_hidden_provider(agent):
    provider = create_provider(agent)
    create_package(agent, create_visit(agent, provider))
    provider.deletion_requested = True
    commit_row(provider)

    subject, _body = build_daily_summary()

    assert subject.endswith(": 0 waiting")


def test_activity_counts_yesterday_only(agent):
    with time_machine.travel(get_current_time() - timedelta(days=1)):
        create_package(agent)
    create_package(agent)

    _subject, body = build_daily_summary()

    assert "- New submissions: 1\n" in body


def test_summary_counts_issues_and_unread_messages(agent):
    create_issue(agent)
    create_message(agent)

    _subject, body = build_daily_summary()

    assert body.endswith("- Open issues: 1\n- Acknowledged issues: 0\n- Unread messages: 1\n")


def test_summary_holds_no_personal_data(agent):
    provider = create_provider(agent)
    package = create_package(agent, create_visit(agent, provider))
    create_issue(agent, providerId=provider.id, text=provider.contact_name)
    create_message(agent, provider.phone)
    personal_values = [
        *(provider.business_name, provider.contact_name, provider.phone),
        *(package.full_name, package.bvn, package.nin, package.dob),
    ]

    text = "".join(build_daily_summary())

    assert [value for value in personal_values if value in text] == []


def test_subject_holds_no_territory_name():
    create_package(create_agent(create_territory("Yaba\nSabo")))

    subject, _body = build_daily_summary()

    assert "Yaba" not in subject


def test_task_enqueues_the_summary_as_mail(enqueued_tasks):
    send_daily_summary()

    [(task, args)] = enqueued_tasks
    assert (task.name, args) == (send_operations_mail.name, build_daily_summary())


def test_task_is_scheduled_at_seven_each_morning():
    schedule = BEAT_SCHEDULE[send_daily_summary.name]["schedule"]

    assert (schedule.hour, schedule.minute) == ({7}, {0})
