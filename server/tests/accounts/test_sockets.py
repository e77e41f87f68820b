import pytest
from flask_socketio import SocketIO

from tabbas.accounts.sessions import revoke_account_sessions, start_session
from tabbas.accounts.sockets import handle_socket_connect
from tabbas.notifications.live import REVIEWERS_ROOM, get_account_room
from tabbas.transactions import commit_transaction


@pytest.fixture
def socket_server(app, monkeypatch):
    """A server without the Redis message queue, which the Socket.IO test client refuses."""
    # SocketIO replaces both values; monkeypatch restores them.
    monkeypatch.setattr(app, "wsgi_app", app.wsgi_app)
    monkeypatch.setitem(app.extensions, "socketio", None)
    server = SocketIO(app, async_mode="threading")
    server.on_event("connect", handle_socket_connect)
    return server


@pytest.fixture
def connect_socket(app, socket_server):
    def connect_with_auth(auth):
        commit_transaction()
        return socket_server.test_client(app, auth=auth)

    return connect_with_auth


@pytest.fixture
def list_joined_rooms(connect_socket, socket_server, agent, reviewer):
    def list_account_rooms(account):
        client = connect_socket({"token": start_session(account).access_token})
        for room in (get_account_room(agent.id), get_account_room(reviewer.id), REVIEWERS_ROOM):
            socket_server.emit(room, to=room)
        return [event["name"] for event in client.get_received()]

    return list_account_rooms


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": 7}, {"token": "invalid"}])
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_socket_with_a_refresh_token_is_refused(connect_socket, tokens):
    assert not connect_socket({"token": tokens["refreshToken"]}).is_connected()


def test_socket_of_a_revoked_session_is_refused(connect_socket, agent, tokens):
    revoke_account_sessions(agent)

    assert not connect_socket({"token": tokens["accessToken"]}).is_connected()


def test_agent_joins_only_the_own_room(list_joined_rooms, agent):
    assert list_joined_rooms(agent) == [get_account_room(agent.id)]


def test_reviewer_also_joins_the_reviewers_room(list_joined_rooms, reviewer):
    assert list_joined_rooms(reviewer) == [get_account_room(reviewer.id), REVIEWERS_ROOM]
