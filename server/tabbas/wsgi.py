"""The production entry point for gunicorn, Celery and the flask command."""

from logging.config import dictConfig

from celery.signals import setup_logging

from tabbas.app import create_app
from tabbas.logs import LOGGING_CONFIG


# Celery installs its own log handlers unless this signal has a receiver.
@setup_logging.connect
def configure_logging(**_signal_arguments: object) -> None:
    dictConfig(LOGGING_CONFIG)


configure_logging()
app = create_app()
celery_app = app.extensions["celery"]
