"""Sends seeded requests, generated from openapi.json, to the WSGI application in this process."""

import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from tabbas.accounts.models import Role
from tabbas.accounts.sessions import start_session
from tabbas.extensions import db
from tabbas.sync.schemas import PushEntity
from tests.accounts.requests import build_headers

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
ROUTES = [
    f"{method.upper()} {path}"
    for path, item in OPENAPI_DOCUMENT["paths"].items()
    for method in item
]
PUSH_ROUTE = "POST /sync/push"
EXAMPLE_COUNT = 20
PUSH_EXAMPLE_COUNT = 80


@pytest.fixture
def create_headers(app, agent, reviewer):
    """Sign in with a role and a token type that the route accepts."""

    def create_route_headers(method, path):
        endpoint, _ = app.url_map.bind("").match(path, method)
        rule = app.view_functions[endpoint].access_rule
        tokens = start_session(reviewer if Role.REVIEWER in rule.roles else agent)
        db.session.commit()
        is_refresh = rule.token_type == "refresh"
        return build_headers(tokens.refresh_token if is_refresh else tokens.access_token)

    return create_route_headers


def replace_fields(value, replacements):
    if isinstance(value, list):
        return [replace_fields(item, replacements) for item in value]
    if isinstance(value, dict):
        return {
            name: replacements[name] if name in replacements else replace_fields(item, replacements)
            for name, item in value.items()
        }
    return value


def repeat_items_for_each_entity(body):
    """The schema does not tie a payload to its entity, so most generated pairs would not match."""
    items = [item | {"entity": entity} for item in body["items"][:5] for entity in PushEntity]
    return body | {"epoch": None, "items": items}


@pytest.mark.parametrize("route", ROUTES)
def test_route_never_answers_5xx(app, records, find_path_id, create_headers, route):
    method, path = route.split()
    operation = SCHEMA[path][method]
    cases = operation.as_strategy(GenerationMode.POSITIVE)
    if operation.query or operation.body:
        cases |= operation.as_strategy(GenerationMode.NEGATIVE)
    # With random ids, nearly every request would end at a 404.
    path_ids = dict.fromkeys(["id", "key"], find_path_id(path))
    related_ids = {
        "providerId": str(records.provider.id),
        "territoryId": str(records.provider.territory_id),
        "visitId": str(records.visit.id),
    }

    @given(cases)
    @hypothesis_settings(
        max_examples=PUSH_EXAMPLE_COUNT if route == PUSH_ROUTE else EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        case.path_parameters = replace_fields(case.path_parameters, path_ids)
        case.body = replace_fields(case.body, related_ids)
        if route == PUSH_ROUTE and case.meta.generation.mode == GenerationMode.POSITIVE:
            case.body = repeat_items_for_each_entity(case.body)
        headers = create_headers(method, path)
        with app.app_context():
            response = case.call(app=app, headers=headers)
        assert response.status_code < 500, response.text

    check_case()
