import pytest

from tests.factories import create_package
from tests.review_factories import start_review


@pytest.fixture
def package_in_review(agent, reviewer):
    return start_review(reviewer, create_package(agent))
