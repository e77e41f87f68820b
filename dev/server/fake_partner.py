"""A fake verification partner that speaks the contract of docs/verification.md.

A request holds only a number. So that any number matches, the fake reads the submitted name and
date of birth from the development database. dev/partnerNumbers.json lists the exceptions.
"""

import json
from typing import Any
from uuid import UUID

import httpx
from flask import Blueprint, Flask, request
from flask.typing import ResponseReturnValue
from sqlalchemy import ColumnElement, select

from dev_environment import PROJECT_DIRECTORY, load_dev_settings
from tabbas.config import Settings
from tabbas.encryption import compute_keyed_hash
from tabbas.extensions import db
from tabbas.packages.check_runner import run_checks
from tabbas.packages.models import Package
from tabbas.providers.models import Provider
from tabbas.verification.http_partner import HttpPartner
from tabbas.verification.name_tokens import split_record_field

OUTCOMES = json.loads((PROJECT_DIRECTORY / "dev" / "partnerNumbers.json").read_text())
OUTCOMES_BY_NUMBER: dict[str, dict[str, Any]] = {
    outcome[kind]: outcome
    for outcome in OUTCOMES.values()
    for kind in ("bvn", "nin", "cac")
    if kind in outcome
}
# The credentials in dev/dev.env.
REQUIRED_HEADERS = {"AppId": "development", "Authorization": "development"}

blueprint = Blueprint("fake_partner", __name__, url_prefix="/kyc")


def find_submitted_person(condition: ColumnElement[bool]) -> dict[str, str] | None:
    statement = select(Package.full_name, Package.dob).where(condition)
    row = db.session.execute(statement.order_by(Package.updated_at.desc()).limit(1)).first()
    if row is None:
        return None
    names = [name.upper() for name in split_record_field(row.full_name)] or [row.full_name]
    return {
        "first_name": names[0],
        "middle_name": " ".join(names[1:-1]),
        "last_name": names[-1],
        "date_of_birth": row.dob,
    }


def find_submitted_business(cac_number: str) -> dict[str, str] | None:
    name = db.session.scalar(
        select(Provider.business_name)
        .join(Package, Package.provider_id == Provider.id)
        .where(Package.cac_number == cac_number)
        .order_by(Package.updated_at.desc())
        .limit(1)
    )
    return {"company_name": f"{name.upper()} ENTERPRISES", "status": "Active"} if name else None


def build_response(number: str, entity: dict[str, str] | None) -> ResponseReturnValue:
    outcome = OUTCOMES_BY_NUMBER.get(number, {})
    if "statusCode" in outcome:
        return {"error": outcome["label"]}, outcome["statusCode"]
    if entity is None:
        return {"error": "Not found"}, 404
    return {"entity": entity | outcome.get("entity", {})}


@blueprint.before_request
def check_credentials() -> ResponseReturnValue | None:
    if any(request.headers.get(name) != value for name, value in REQUIRED_HEADERS.items()):
        return {"error": "Invalid credentials"}, 401
    return None


@blueprint.get("/bvn/full")
def get_bvn_record() -> ResponseReturnValue:
    bvn = request.args["bvn"]
    return build_response(bvn, find_submitted_person(Package.bvn_hash == compute_keyed_hash(bvn)))


@blueprint.get("/nin")
def get_nin_record() -> ResponseReturnValue:
    nin = request.args["nin"]
    return build_response(nin, find_submitted_person(Package.nin_hash == compute_keyed_hash(nin)))


@blueprint.get("/cac/basic")
def get_cac_record() -> ResponseReturnValue:
    prefix = "RC" if request.args["company_type"] == "COMPANY" else "BN"
    cac_number = prefix + request.args["rc_number"]
    return build_response(cac_number, find_submitted_business(cac_number))


def create_fake_partner(settings: Settings) -> Flask:
    partner_app = Flask(__name__)
    partner_app.config.update(SETTINGS=settings, SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url)
    db.init_app(partner_app)
    partner_app.register_blueprint(blueprint)
    return partner_app


def connect_in_process(partner_app: Flask) -> HttpPartner:
    """Return the production client, with a transport that calls partner_app without a socket."""
    transport = httpx.WSGITransport(partner_app)
    return HttpPartner(
        httpx.Client(base_url="http://localhost", headers=REQUIRED_HEADERS, transport=transport)
    )


app = create_fake_partner(load_dev_settings())


def verify_with_fake_partner(package_id: UUID) -> None:
    """Run a package's pending checks without a worker or a running partner. Commits."""
    run_checks(package_id, connect_in_process(app))
