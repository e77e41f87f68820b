import pytest
from flask import Flask, request

from tabbas.app import configure_trusted_proxies
from tabbas.config import Settings, load_settings
from tests.deployment.production import GUIDE


@pytest.mark.parametrize("variable_name", ["JWT_SECRET_KEY", "ENCRYPTION_KEYS", "HMAC_KEY"])
def test_a_key_has_no_default(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(SystemExit, match=f"{variable_name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("DATABASE_URL", "localhost"),
        ("DATABASE_URL", "mysql://localhost/tabbas"),
        ("DATABASE_URL", "postgresql://localhost"),
        ("DATABASE_URL", "postgresql://tabbas:password/tabbas"),
        ("REDIS_URL", "localhost:6379"),
        ("JWT_SECRET_KEY", "changeme"),
        ("ENCRYPTION_KEYS", "not-a-fernet-key"),
        ("PARTNER_BASE_URL", "http://partner.example"),
        ("PARTNER_BASE_URL", "http://localhost.partner.example"),
        ("PARTNER_BASE_URL", "partner.example"),
    ],
)
def test_an_invalid_setting_is_named_without_its_value(monkeypatch, variable_name, value):
    monkeypatch.setenv(variable_name, value)

    with pytest.raises(SystemExit, match=variable_name) as error:
        load_settings()

    assert value not in str(error.value)


@pytest.mark.parametrize("url", ["https://partner.example/api", "http://127.0.0.1:8001"])
def test_the_partner_url_may_be_https_or_loopback(monkeypatch, url):
    monkeypatch.setenv("PARTNER_BASE_URL", url)

    assert load_settings().partner_base_url == url


def test_a_partner_url_requires_credentials(monkeypatch):
    monkeypatch.delenv("PARTNER_API_KEY")

    with pytest.raises(SystemExit, match="PARTNER_API_KEY: required when PARTNER_BASE_URL is set"):
        load_settings()


def test_the_guide_describes_every_setting():
    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in GUIDE] == []


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.2")])
def test_the_client_address_comes_only_from_trusted_proxies(proxy_count, expected_address):
    app = Flask(__name__)
    app.get("/")(lambda: request.remote_addr)
    configure_trusted_proxies(app, proxy_count)

    response = app.test_client().get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == expected_address
