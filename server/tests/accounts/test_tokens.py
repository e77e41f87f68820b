from datetime import timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import select

from tabbas.accounts.models import AuthSession
from tabbas.accounts.tasks import delete_expired_sessions
from tabbas.extensions import db
from tests.accounts.requests import build_headers, get_protected_route, post_login, post_refresh


def post_logout(client, tokens):
    return client.post("/auth/logout", headers=build_headers(tokens["refreshToken"]))


def test_access_token_expires_after_15_minutes(anonymous_client, tokens):
    with time_machine.travel(timedelta(minutes=16)):
        assert get_protected_route(anonymous_client, tokens["accessToken"]).status_code == 401


def test_refresh_token_yields_an_access_token_after_45_days(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=45)):
        access_token = post_refresh(anonymous_client, tokens["refreshToken"]).json["accessToken"]

        assert get_protected_route(anonymous_client, access_token).status_code == 200


def test_refresh_token_expires_after_60_days(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=61)):
        assert post_refresh(anonymous_client, tokens["refreshToken"]).status_code == 401


def test_refresh_can_be_repeated_after_a_lost_response(anonymous_client, tokens):
    post_refresh(anonymous_client, tokens["refreshToken"])

    assert post_refresh(anonymous_client, tokens["refreshToken"]).status_code == 200


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_protected_route(anonymous_client, tokens["refreshToken"]).status_code == 401


def test_access_token_is_not_a_refresh_token(anonymous_client, tokens):
    assert post_refresh(anonymous_client, tokens["accessToken"]).status_code == 401


def test_token_signed_with_another_key_is_refused(anonymous_client, tokens):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    response = get_protected_route(anonymous_client, jwt.encode(claims, "k" * 32, "HS256"))

    assert response.status_code == 401


def test_sign_out_revokes_both_tokens(anonymous_client, tokens):
    post_logout(anonymous_client, tokens)

    assert get_protected_route(anonymous_client, tokens["accessToken"]).status_code == 401
    assert post_refresh(anonymous_client, tokens["refreshToken"]).status_code == 401


def test_sign_out_keeps_the_session_of_another_device(anonymous_client, agent, password, tokens):
    post_logout(anonymous_client, post_login(anonymous_client, agent.agent_code, password).json)

    assert post_refresh(anonymous_client, tokens["refreshToken"]).status_code == 200


@pytest.mark.usefixtures("tokens")
def test_expired_session_is_deleted():
    with time_machine.travel(timedelta(days=61)):
        delete_expired_sessions()

    assert db.session.scalars(select(AuthSession)).all() == []


def test_refreshed_session_outlives_its_first_refresh_token(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=45)):
        refresh_token = post_refresh(anonymous_client, tokens["refreshToken"]).json["refreshToken"]

    with time_machine.travel(timedelta(days=61)):
        delete_expired_sessions()

        assert post_refresh(anonymous_client, refresh_token).status_code == 200
