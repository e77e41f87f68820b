"""The production entry point for gunicorn, Celery and the flask command."""

import sys
from logging.config import dictConfig

from celery.signals import setup_logging

from tabbas.app import create_app
from tabbas.config import Settings, load_settings
from tabbas.logs import LOGGING_CONFIG

# gunicorn stops when a worker exits with this status; after status 1 it starts another worker.
APP_LOAD_ERROR_STATUS = 4


# Celery installs its own log handlers unless this signal has a receiver.
@setup_logging.connect
def configure_logging(**_signal_arguments: object) -> None:
    dictConfig(LOGGING_CONFIG)


def load_settings_or_exit() -> Settings:
    try:
        return load_settings()
    except SystemExit as error:
        print(error, file=sys.stderr)
        sys.exit(APP_LOAD_ERROR_STATUS)


configure_logging()
app = create_app(load_settings_or_exit())
celery_app = app.extensions["celery"]
