from celery import shared_task
from flask_mail import Message

from tabbas.config import get_settings
from tabbas.extensions import mail


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def send_operations_mail(subject: str, body: str) -> None:
    settings = get_settings()
    if settings.mail_server and settings.operations_email:
        mail.send(Message(subject, recipients=[settings.operations_email], body=body))
