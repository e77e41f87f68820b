from io import BytesIO

from PIL import Image

from tests.payloads import build_media_identity


def test_json_body_above_1_mb_answers_413(anonymous_client):
    body = {"agentCode": "AG-1", "password": "x" * 1_000_000}

    response = anonymous_client.post("/auth/login", json=body)

    assert (response.status_code, response.json["code"]) == (413, "request_entity_too_large")


def test_photo_above_5_mb_is_refused_at_registration(agent_client):
    body = build_media_identity("profile") | {"bytes": 5_000_001}

    assert agent_client.post("/media", json=body).json["fields"][0]["field"] == "bytes"


def test_photo_above_25_megapixels_is_refused(agent_client):
    output = BytesIO()
    Image.new("L", (5001, 5000)).save(output, "JPEG")
    identity = build_media_identity("profile", output.getvalue())
    upload_url = agent_client.post("/media", json=identity).json["uploadUrl"]

    response = agent_client.put(upload_url, data=output.getvalue())

    assert response.json["message"] == "image exceeds 25000000 pixels"


def test_polygon_above_500_points_is_refused(reviewer_client):
    body = {"name": "Yaba", "polygon": [[6.5, 3.3]] * 501}

    assert "at most 500" in reviewer_client.post("/territories", json=body).json["message"]


def test_refusal_of_a_long_text_does_not_repeat_it(anonymous_client):
    body = {"agentCode": "AG-1", "password": "secret" * 40}

    response = anonymous_client.post("/auth/login", json=body)

    assert response.json["fields"][0]["field"] == "password"
    assert "secret" not in response.text
