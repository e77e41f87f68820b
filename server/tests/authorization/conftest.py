import re

import pytest

from tests.factories import create_provider
from tests.privacy_factories import create_deletion_request


@pytest.fixture
def find_path_id(agent, records):
    """Return a function that gives the id of agent's row for the resource in a route's path."""
    ids_by_resource = {
        "agents": agent.id,
        "deletion-requests": create_deletion_request(agent, create_provider(agent)),
        "issues": records.issue.id,
        "media": records.package.signature_media_id,
        "packages": records.package.id,
        "providers": records.provider.id,
        "territories": agent.territory_id,
        "threads": agent.id,
    }

    def find_id(path):
        match = re.search(r"([\w-]+)/\{(id|key)\}", path)
        return str(ids_by_resource[match[1]]) if match else None

    return find_id
