import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis

from tabbas.accounts.rate_limit import MAX_SIGN_INS_PER_MINUTE
from tests.accounts.requests import post_login, post_wrong_passwords


@pytest.fixture
def exhausted_client(anonymous_client, reviewer):
    post_wrong_passwords(anonymous_client, reviewer.agent_code, MAX_SIGN_INS_PER_MINUTE)
    return anonymous_client


def test_sign_in_above_the_limit_answers_429(exhausted_client, agent, password):
    response = post_login(exhausted_client, agent.agent_code, password)

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")


def test_limit_does_not_affect_another_address(exhausted_client, agent, password):
    exhausted_client.environ_base["REMOTE_ADDR"] = "192.0.2.7"

    assert post_login(exhausted_client, agent.agent_code, password).status_code == 200


def test_sign_in_works_while_redis_is_unreachable(anonymous_client, agent, password, monkeypatch):
    def refuse_connection(*_arguments, **_options):
        raise RedisConnectionError

    monkeypatch.setattr(Redis, "execute_command", refuse_connection)
    response = post_login(anonymous_client, agent.agent_code, password)
    monkeypatch.undo()

    assert response.status_code == 200
