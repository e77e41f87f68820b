from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine
from flask.testing import FlaskClient
from sqlalchemy import func, select

from tabbas.accounts.models import FailureCounter
from tabbas.accounts.tasks import delete_idle_failure_counters
from tabbas.extensions import db
from tests.accounts.requests import post_login, post_wrong_passwords


def test_sign_in_returns_the_account_with_its_role(anonymous_client, agent, password):
    account = post_login(anonymous_client, agent.agent_code, password).json["account"]

    assert (account["id"], account["role"]) == (str(agent.id), "agent")


def test_agent_code_ignores_case_and_surrounding_spaces(anonymous_client, agent, password):
    response = post_login(anonymous_client, f"  {agent.agent_code.lower()} ", password)

    assert response.status_code == 200


def test_fifth_wrong_password_answers_423(anonymous_client, agent):
    responses = post_wrong_passwords(anonymous_client, agent.agent_code, 5)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]


@time_machine.travel("2027-01-19T09:00:00Z", tick=False)
def test_lockout_response_names_the_end_of_the_lockout(anonymous_client, agent):
    body = post_wrong_passwords(anonymous_client, agent.agent_code, 5)[-1].json

    assert (body["locked_until"], body["retryAfterSeconds"]) == ("2027-01-19T09:15:00.000Z", 900)


def test_lockout_refuses_the_correct_password(anonymous_client, agent, password):
    post_wrong_passwords(anonymous_client, agent.agent_code.lower(), 5)

    assert post_login(anonymous_client, agent.agent_code, password).status_code == 423


def test_lockout_ends_after_15_minutes_despite_further_attempts(anonymous_client, agent, password):
    post_wrong_passwords(anonymous_client, agent.agent_code, 5)
    with time_machine.travel(timedelta(minutes=14)):
        post_wrong_passwords(anonymous_client, agent.agent_code, 5)

    with time_machine.travel(timedelta(minutes=15)):
        assert post_login(anonymous_client, agent.agent_code, password).status_code == 200


def test_successful_sign_in_resets_the_failure_count(anonymous_client, agent, password):
    post_wrong_passwords(anonymous_client, agent.agent_code, 4)
    post_login(anonymous_client, agent.agent_code, password)

    assert post_wrong_passwords(anonymous_client, agent.agent_code, 4)[-1].status_code == 401


@time_machine.travel("2027-01-19T09:00:00Z", tick=False)
def test_unknown_agent_code_gets_the_responses_of_a_known_one(anonymous_client, agent):
    def collect_responses(agent_code):
        responses = post_wrong_passwords(anonymous_client, agent_code, 6)
        return [(response.status_code, response.json) for response in responses]

    assert collect_responses("UNKNOWN") == collect_responses(agent.agent_code)


def test_failure_count_holds_under_concurrent_attempts(app, agent):
    agent_code = agent.agent_code

    def attempt_sign_in(_index):
        return post_login(FlaskClient(app), agent_code, "incorrect").status_code

    with ThreadPoolExecutor(10) as executor:
        status_codes = sorted(executor.map(attempt_sign_in, range(20)))

    assert status_codes == [401] * 4 + [423] * 16


def test_only_counters_idle_for_a_day_are_deleted(anonymous_client, agent, reviewer):
    with time_machine.travel(timedelta(hours=-25)):
        post_wrong_passwords(anonymous_client, agent.agent_code, 1)
    post_wrong_passwords(anonymous_client, reviewer.agent_code, 2)

    delete_idle_failure_counters()

    assert db.session.scalar(select(func.sum(FailureCounter.failure_count))) == 2
