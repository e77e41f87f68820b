"""The entry point for gunicorn, Celery and the flask command."""

from tabbas.app import create_app

app = create_app()
celery_app = app.extensions["celery"]
