"""Load the category list, the only data that a new database holds."""

import re

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CATEGORY_NAMES_BY_GROUP = {
    "Building": [
        "Plumbing",
        "Electrical",
        "Carpentry and furniture",
        "Bricklaying",
        "Painting",
        "Tiling",
        "POP ceilings",
        "Welding",
        "Aluminium and glass",
        "Roofing",
    ],
    "Power and water": ["Generator repair", "Solar and inverters", "Boreholes and pumps"],
    "Repairs": [
        "AC and fridge repair",
        "Phone repair",
        "Computer repair",
        "TV and appliance repair",
        "Satellite and CCTV",
    ],
    "Vehicles": [
        "Auto repair",
        "Auto electrics",
        "Panel beating",
        "Vulcanising",
        "Okada and keke repair",
        "Car wash",
    ],
    "Household": ["Cleaning", "Laundry", "Fumigation", "Cooking gas"],
    "Beauty and fashion": [
        "Barbing",
        "Hair styling",
        "Make-up and gele",
        "Nails and henna",
        "Tailoring",
        "Shoemaking",
    ],
    "Food and events": [
        "Catering",
        "Cakes and small chops",
        "Event decoration",
        "Photography",
        "DJ and MC",
    ],
    "Other": ["Dispatch and moving", "Printing", "Home lessons"],
}


def upgrade() -> None:
    table = sa.Table("category", sa.MetaData(), autoload_with=op.get_bind())
    categories = [
        {"id": re.sub("[^a-z]+", "_", name.lower()), "name": name, "group_name": group_name}
        for group_name, names in CATEGORY_NAMES_BY_GROUP.items()
        for name in names
    ]
    op.bulk_insert(
        table,
        [{**category, "sort_order": index} for index, category in enumerate(categories)],
    )
