"""Requests to the authentication routes."""


def post_login(client, agent_code, password):
    return client.post("/auth/login", json={"agentCode": agent_code, "password": password})


def post_wrong_passwords(client, agent_code, attempt_count):
    return [post_login(client, agent_code, "incorrect") for _ in range(attempt_count)]


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", headers=build_headers(refresh_token))


def get_protected_route(client, access_token):
    return client.get("/categories", headers=build_headers(access_token))
