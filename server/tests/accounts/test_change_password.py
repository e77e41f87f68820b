from uuid import uuid4

from tests.accounts.requests import post_login, post_refresh


def put_password(client, current_password, new_password=None):
    body = {"currentPassword": current_password, "newPassword": new_password or uuid4().hex}
    return client.put("/auth/password", json=body)


def get_refused_field(response):
    assert response.status_code == 422
    return response.json["fields"][0]["field"]


def test_new_password_replaces_the_old_one(agent_client, anonymous_client, agent, password):
    new_password = uuid4().hex

    put_password(agent_client, password, new_password)

    assert post_login(anonymous_client, agent.agent_code, password).status_code == 401
    assert post_login(anonymous_client, agent.agent_code, new_password).status_code == 200


def test_change_revokes_only_the_other_sessions(agent_client, anonymous_client, password, tokens):
    put_password(agent_client, password)

    assert post_refresh(anonymous_client, tokens["refreshToken"]).status_code == 401
    assert agent_client.get("/categories").status_code == 200


def test_wrong_current_password_is_a_field_error(agent_client):
    assert get_refused_field(put_password(agent_client, "incorrect")) == "currentPassword"


def test_new_password_needs_10_characters(agent_client, password):
    assert get_refused_field(put_password(agent_client, password, "x" * 9)) == "newPassword"


def test_new_password_must_differ(agent_client, password):
    assert get_refused_field(put_password(agent_client, password, password)) == "newPassword"


def test_fifth_wrong_current_password_starts_the_lockout(agent_client):
    responses = [put_password(agent_client, "incorrect") for _ in range(5)]

    assert responses[-1].status_code == 423
