"""Development settings: the environment, then .env, then dev/dev.env."""

import os
from pathlib import Path
from uuid import uuid4

from dotenv import load_dotenv
from sqlalchemy import make_url

from tabbas.config import Settings, load_settings

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]


def load_dev_settings() -> Settings:
    load_dotenv(PROJECT_DIRECTORY / ".env")
    load_dotenv(PROJECT_DIRECTORY / "dev" / "dev.env")
    database_name = make_url(os.environ["DATABASE_URL"]).database
    os.environ.setdefault("MEDIA_DIRECTORY", f"{PROJECT_DIRECTORY}/.dev-data/{database_name}")
    return load_settings()


def generate_temporary_database_url() -> str:
    """Return the address of a new database in the development cluster."""
    url = load_dev_settings().sqlalchemy_url.set(database=f"tabbas_test_{uuid4().hex[:8]}")
    return url.render_as_string(hide_password=False)


if __name__ == "__main__":
    print(generate_temporary_database_url())
