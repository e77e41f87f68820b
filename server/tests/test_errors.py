def test_invalid_body_names_the_field(agent_client):
    response = agent_client.post("/sync/push", json={"epoch": None, "items": []})

    assert response.status_code == 422
    assert response.json["fields"] == [{"field": "deviceTime", "message": "Field required"}]


def test_body_that_is_not_json_is_reported_as_the_body(agent_client):
    response = agent_client.post("/sync/push", data="{", content_type="application/json")

    assert response.json["fields"][0]["field"] == "body"


def test_unknown_route_has_the_same_error_shape(anonymous_client):
    assert set(anonymous_client.get("/unknown").json) == {"code", "message", "fields"}


def test_deeply_nested_json_is_reported_as_the_body(anonymous_client):
    body = "[" * 200_000

    response = anonymous_client.post("/auth/login", data=body, content_type="application/json")

    assert (response.status_code, response.json["fields"][0]["field"]) == (422, "body")
