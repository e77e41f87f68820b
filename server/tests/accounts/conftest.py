import pytest

from tabbas.accounts.rate_limit import limiter
from tests.accounts.requests import post_login


@pytest.fixture(autouse=True)
def reset_rate_limit():
    yield
    limiter.reset()


@pytest.fixture
def tokens(anonymous_client, agent, password):
    return post_login(anonymous_client, agent.agent_code, password).json
