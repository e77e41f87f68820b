"""Fills an empty development database with invented data, dated relative to today."""

import json
from pathlib import Path
from random import Random

from sqlalchemy import select

from dev_environment import PROJECT_DIRECTORY
from seed import operations, packages
from seed.businesses import generate_businesses
from seed.fieldwork import Fieldwork
from seed.targets import seed_earlier_months, seed_target
from tabbas.accounts.models import Account, Role
from tabbas.accounts.service import create_account
from tabbas.extensions import db
from tabbas.territories.assignments import assign_agent
from tabbas.territories.models import Territory

TERRITORIES = json.loads(Path(__file__).with_name("territories.json").read_bytes())
ACCOUNTS = json.loads((PROJECT_DIRECTORY / "dev" / "accounts.json").read_bytes())


def seed_database() -> None:
    """In accounts.json, the first agent has work in every state and the last one has none."""
    if db.session.scalar(select(Account.id).limit(1)):
        return
    reviewer, fieldworks = seed_accounts()
    main_fieldwork, *other_fieldworks, new_agent_fieldwork = fieldworks

    for plan in packages.plan_main_agent_packages():
        packages.seed_package(main_fieldwork, reviewer, plan)
    prospects = operations.seed_prospects(main_fieldwork, 24)
    operations.seed_revisits(main_fieldwork, prospects)
    operations.seed_issues(main_fieldwork.agent, other_fieldworks[0].agent, reviewer, prospects[0])
    operations.seed_thread(main_fieldwork.agent, reviewer, operations.MAIN_THREAD)
    operations.seed_deletion_request(main_fieldwork.agent, prospects[-1])
    seed_target(main_fieldwork, 40)
    # Home counts packages and Performance counts events, so this agent's history has both.
    for plan in packages.plan_first_month_packages():
        packages.seed_package(main_fieldwork, reviewer, plan)
    seed_target(main_fieldwork, 6, month_offset=-1)

    for index, (fieldwork, thread) in enumerate(
        zip(other_fieldworks, operations.OTHER_THREADS, strict=True), start=1
    ):
        for plan in packages.plan_other_agent_packages(index):
            packages.seed_package(fieldwork, reviewer, plan)
        operations.seed_prospects(fieldwork, 6)
        operations.seed_thread(fieldwork.agent, reviewer, thread)
        seed_target(fieldwork, 14)
        seed_earlier_months(fieldwork, 12)

    seed_target(new_agent_fieldwork, 10)
    for fieldwork in fieldworks:
        fieldwork.import_places(40)
    db.session.commit()


def seed_accounts() -> tuple[Account, list[Fieldwork]]:
    accounts = [
        create_account(
            entry["agentCode"], entry["displayName"], Role(entry["role"]), entry["password"]
        )
        for entry in ACCOUNTS
    ]
    reviewer = next(account for account in accounts if account.role == Role.REVIEWER)
    territories = {
        name: Territory(name=name, polygon=entry["polygon"], created_by=reviewer.id)
        for name, entry in TERRITORIES.items()
    }
    db.session.add_all(territories.values())
    db.session.flush()

    random = Random(7)
    businesses = generate_businesses(random)
    fieldworks = []
    for account, entry in zip(accounts, ACCOUNTS, strict=True):
        if name := entry.get("territoryName"):
            assign_agent(account, territories[name].id, reviewer.id)
            fieldworks.append(
                Fieldwork(
                    account, territories[name], TERRITORIES[name]["streets"], businesses, random
                )
            )
    return reviewer, fieldworks
