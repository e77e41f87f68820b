"""The gunicorn entry point of dev/testing/serverStack.ts: the API, and fixtures under /fixtures.

A route here saves each test the seconds that a new Python process spends importing the server.
"""

from typing import Any

from flask import Flask, request
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from dev_app import app as api_app
from dev_team import create_team

fixture_app = Flask(__name__)


@fixture_app.post("/teams")
def post_team() -> dict[str, Any]:
    agent_count = request.json["agentCount"]
    with api_app.app_context():
        return create_team(agent_count)


app = DispatcherMiddleware(api_app, {"/fixtures": fixture_app})
