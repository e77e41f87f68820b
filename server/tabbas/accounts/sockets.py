from flask_socketio import join_room

from tabbas.accounts.models import Role
from tabbas.accounts.sessions import decode_session_id, get_session_account
from tabbas.errors import UnauthorizedError
from tabbas.notifications.live import REVIEWERS_ROOM, get_account_room


def handle_socket_connect(auth: object = None) -> bool:
    """Accept a socket whose auth.token is a valid access token, and join its rooms."""
    token = str(auth.get("token", "")) if isinstance(auth, dict) else ""
    try:
        account = get_session_account(decode_session_id(token, "access"))
    except UnauthorizedError:
        return False
    join_room(get_account_room(account.id))
    if account.role == Role.REVIEWER:
        join_room(REVIEWERS_ROOM)
    return True
