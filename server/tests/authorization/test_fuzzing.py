"""Sends seeded requests, generated from openapi.json, to the WSGI application in this process."""

import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, strategies
from hypothesis import settings as hypothesis_settings
from pydantic.alias_generators import to_pascal
from schemathesis import GenerationMode

from tabbas.accounts.models import Role
from tabbas.accounts.sessions import start_session
from tabbas.extensions import db
from tabbas.sync.schemas import PushEntity
from tests.accounts.requests import build_headers
from tests.payloads import build_package_payload, build_push_item, push_items

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
ROUTES = [
    f"{method.upper()} {path}"
    for path, item in OPENAPI_DOCUMENT["paths"].items()
    for method in item
]

limit_examples = hypothesis_settings(
    max_examples=25, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)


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


def build_case_strategy(path, method, definition):
    """Generate requests that match the operation's definition, and requests that violate it."""
    document = OPENAPI_DOCUMENT | {"paths": {path: {method: definition}}}
    schema = schemathesis.openapi.from_dict(document)
    schema.config.generation.update(with_security_parameters=False)
    operation = schema[path][method]
    cases = operation.as_strategy(GenerationMode.POSITIVE)
    if operation.query or operation.body:
        cases |= operation.as_strategy(GenerationMode.NEGATIVE)
    return cases


@pytest.mark.parametrize("route", ROUTES)
def test_route_never_answers_5xx(app, records, find_path_id, create_headers, route):
    method, path = route.split()
    definition = OPENAPI_DOCUMENT["paths"][path][method.lower()]
    # With only random ids, nearly every request would end at a 404.
    path_ids = dict.fromkeys(["id", "key"], find_path_id(path))
    provider = records.provider
    body_ids = {"providerId": str(provider.id), "territoryId": str(provider.territory_id)}
    headers = create_headers(method, path)

    @given(build_case_strategy(path, method.lower(), definition), strategies.booleans())
    @limit_examples
    def check_case(case, keeps_random_ids):
        if not keeps_random_ids:
            case.path_parameters = replace_fields(case.path_parameters, path_ids)
            case.body = replace_fields(case.body, body_ids)
        with app.app_context():
            response = case.call(app=app, headers=headers)
        assert response.status_code < 500, response.text

    check_case()


@pytest.mark.parametrize("entity", PushEntity)
def test_push_payload_never_causes_5xx(agent_client, records, entity):
    """The push route's schema does not tie a payload to its entity, so each is generated here."""
    reference = {"$ref": f"#/components/schemas/{to_pascal(entity)}Upsert"}
    request_body = {"required": True, "content": {"application/json": {"schema": reference}}}
    # Random values of these fields are nearly always refused before a service runs.
    package = build_package_payload(records.visit)
    accepted_values = {
        "territoryId": records.provider.territory_id,
        "phone": records.provider.phone,
        **{
            name: package[name]
            for name in ("providerId", "visitId", "categoryIds", "signatureMediaId", "media")
        },
        **dict.fromkeys(["at", "consentAt", "createdAt", "dueAt"], package["consentAt"]),
    }

    entity_id = {"provider": records.provider.id, "thread": records.visit.agent_id}.get(entity)
    cases = build_case_strategy("/sync/push", "post", {"requestBody": request_body})

    # Bytes stand for malformed JSON, which cannot be part of a well-formed push.
    @given(cases.filter(lambda case: not isinstance(case.body, bytes)))
    @limit_examples
    def check_case(case):
        payload = replace_fields(case.body, accepted_values)
        response = push_items(agent_client, build_push_item(entity, payload, entity_id))
        assert response.status_code < 500, response.text

    check_case()
