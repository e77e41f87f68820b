from celery import shared_task
from flask import current_app
from flask_mail import Message

from tabbas.config import get_settings
from tabbas.notifications.smtp import VerifiedConnection


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def send_operations_mail(subject: str, body: str) -> None:
    settings = get_settings()
    if settings.mail_server and settings.operations_email:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[settings.operations_email], body=body))
