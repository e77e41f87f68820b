from uuid import uuid4

import pytest

from tabbas.accounts.rate_limit import limiter
from tests.accounts.requests import post_login
from tests.factories import create_agent


@pytest.fixture(autouse=True)
def reset_rate_limit():
    yield
    limiter.reset()


@pytest.fixture
def password():
    return uuid4().hex


@pytest.fixture
def agent(territory, password):
    return create_agent(territory, password=password)


@pytest.fixture
def tokens(anonymous_client, agent, password):
    return post_login(anonymous_client, agent.agent_code, password).json
