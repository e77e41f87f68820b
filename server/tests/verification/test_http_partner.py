import json
import logging
from datetime import date
from threading import Event, Thread

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from tabbas.verification.http_partner import create_http_partner
from tabbas.verification.name_tokens import PersonName
from tabbas.verification.partner import PartnerIntegrationError, PartnerUnavailableError
from tabbas.verification.records import BusinessRecord, PersonRecord

NUMBER = "22000004821"
ENTITY = {
    "first_name": "KINGSLEY",
    "middle_name": "CHIDI",
    "last_name": "OBI",
    "date_of_birth": "1991-11-04",
}
BUSINESS_ENTITY = {"company_name": "SWEET CRUMBS", "status": "Not Active"}


class StubApplication:
    """A WSGI application that records requests and sends one prepared response."""

    def __init__(self):
        self.requests = []
        self.is_responsive = Event()
        self.is_responsive.set()
        self.set_response({"entity": ENTITY})

    def set_response(self, body, status_code=200):
        self.response = Response(body if isinstance(body, str) else json.dumps(body), status_code)

    def __call__(self, environ, start_response):
        self.requests.append(Request(environ))
        self.is_responsive.wait()
        return self.response(environ, start_response)


@pytest.fixture
def stub():
    return StubApplication()


@pytest.fixture
def partner(stub):
    server = make_server("127.0.0.1", 0, stub)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield create_http_partner(f"http://127.0.0.1:{server.port}/api/v1", "app-id", "api-key")
    stub.is_responsive.set()
    server.shutdown()
    create_http_partner.cache_clear()


@pytest.mark.parametrize(
    ("method_name", "expected_path"),
    [("fetch_bvn_record", "/kyc/bvn/full?bvn="), ("fetch_nin_record", "/kyc/nin?nin=")],
)
def test_each_number_is_sent_to_its_own_path(partner, stub, method_name, expected_path):
    getattr(partner, method_name)(NUMBER)

    assert stub.requests[0].full_path == f"/api/v1{expected_path}{NUMBER}"


def test_request_carries_the_app_id_and_the_bare_key(partner, stub):
    partner.fetch_bvn_record(NUMBER)

    [request] = stub.requests
    assert (request.headers["AppId"], request.headers["Authorization"]) == ("app-id", "api-key")


def test_record_keeps_only_the_compared_fields(partner, stub):
    stub.set_response({"entity": ENTITY | {"religion": "christianity", "photo": "/9j/4AAQ"}})

    record = partner.fetch_bvn_record(NUMBER)

    assert record.model_dump() == {"name": ("KINGSLEY", "CHIDI", "OBI"), "dob": date(1991, 11, 4)}


def test_nin_record_may_use_surname_and_birth_date(partner, stub):
    entity = {"first_name": "A", "middle_name": None, "surname": "B", "birth_date": "1991-11-04"}
    stub.set_response({"entity": entity})

    record = partner.fetch_nin_record(NUMBER)

    assert record == PersonRecord(name=PersonName("A", "", "B"), dob=date(1991, 11, 4))


@pytest.mark.parametrize(("prefix", "company_type"), [("RC", "COMPANY"), ("BN", "BUSINESS_NAME")])
def test_cac_prefix_selects_the_company_type(partner, stub, prefix, company_type):
    stub.set_response({"entity": BUSINESS_ENTITY})

    partner.fetch_cac_record(f"{prefix}012345")

    assert dict(stub.requests[0].args) == {"rc_number": "012345", "company_type": company_type}


def test_cac_record_has_the_name_and_status(partner, stub):
    stub.set_response({"entity": BUSINESS_ENTITY})

    record = partner.fetch_cac_record("RC012345")

    assert record == BusinessRecord(name="SWEET CRUMBS", status="Not Active")


@pytest.mark.parametrize("text", ["1991-11-04", "04-Nov-1991", "04-NOV-1991", "04-11-1991"])
def test_every_date_format_is_read(partner, stub, text):
    stub.set_response({"entity": ENTITY | {"date_of_birth": text}})

    assert partner.fetch_bvn_record(NUMBER).dob == date(1991, 11, 4)


@pytest.mark.parametrize(
    ("status_code", "error"), [(404, ""), (400, "BVN not found"), (400, "Wrong NIN Inputted")]
)
def test_missing_record_is_none(partner, stub, status_code, error):
    stub.set_response({"error": error}, status_code)

    assert partner.fetch_bvn_record(NUMBER) is None


@pytest.mark.parametrize("status_code", [408, 424, 429, 500, 502, 503, 504])
def test_temporary_failure_can_be_retried(partner, stub, status_code):
    stub.set_response("<html>Try later</html>", status_code)

    with pytest.raises(PartnerUnavailableError):
        partner.fetch_bvn_record(NUMBER)


def test_timeout_can_be_retried(partner, stub):
    stub.is_responsive.clear()
    partner.client.timeout = 0.05

    with pytest.raises(PartnerUnavailableError, match="Timeout"):
        partner.fetch_bvn_record(NUMBER)


@pytest.mark.parametrize("status_code", [302, 400, 401, 402, 403])
def test_refusal_is_an_integration_error(partner, stub, status_code):
    stub.set_response({"error": "Refused"}, status_code)

    with pytest.raises(PartnerIntegrationError, match=f"HTTP {status_code}"):
        partner.fetch_bvn_record(NUMBER)


@pytest.mark.parametrize(
    "body", ["<html>", "", {}, {"entity": None}, {"entity": ENTITY | {"date_of_birth": "11/4/91"}}]
)
def test_unreadable_body_is_an_integration_error(partner, stub, body):
    stub.set_response(body)

    with pytest.raises(PartnerIntegrationError, match="unreadable"):
        partner.fetch_bvn_record(NUMBER)


def test_client_does_not_log_the_number(partner, caplog):
    caplog.set_level(logging.DEBUG)

    partner.fetch_bvn_record(NUMBER)

    client_records = [record for record in caplog.records if record.name != "werkzeug"]
    assert NUMBER not in " ".join(record.getMessage() for record in client_records)


def test_404_page_of_a_web_server_is_not_a_missing_record(partner, stub):
    stub.response = Response("<html>Not Found</html>", 404, mimetype="text/html")

    with pytest.raises(PartnerIntegrationError, match="HTTP 404"):
        partner.fetch_bvn_record(NUMBER)
