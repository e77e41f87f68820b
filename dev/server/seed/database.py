"""Fills an empty development database with invented data."""

import json

from sqlalchemy import select

from dev_environment import PROJECT_DIRECTORY
from tabbas.accounts.models import Account, Role
from tabbas.accounts.service import create_account
from tabbas.extensions import db
from tabbas.territories.assignments import assign_agent
from tabbas.territories.models import Territory
from tabbas.transactions import commit_transaction

POLYGONS = {
    "Yaba": [
        [6.526, 3.366],
        [6.527, 3.388],
        [6.512, 3.394],
        [6.492, 3.387],
        [6.49, 3.374],
        [6.508, 3.365],
    ],
    "Ikeja": [[6.625, 3.33], [6.627, 3.365], [6.59, 3.37], [6.582, 3.345], [6.6, 3.328]],
}


def seed_database() -> None:
    if db.session.scalar(select(Account.id).limit(1)):
        return
    for entry in json.loads((PROJECT_DIRECTORY / "dev" / "accounts.json").read_bytes()):
        account = create_account(
            entry["agentCode"], entry["displayName"], Role(entry["role"]), entry["password"]
        )
        if name := entry.get("territoryName"):
            territory = Territory(name=name, polygon=POLYGONS[name], created_by=account.id)
            db.session.add(territory)
            db.session.flush()
            assign_agent(account, territory.id, account.id)
    commit_transaction()
