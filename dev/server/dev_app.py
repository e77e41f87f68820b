"""The development entry point for gunicorn, Celery and the flask command."""

from dev_clock import shift_clock
from dev_environment import load_dev_settings
from tabbas.app import create_app

shift_clock()
app = create_app(load_dev_settings())
celery_app = app.extensions["celery"]
