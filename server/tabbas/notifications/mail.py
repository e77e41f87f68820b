"""Mail to the operations address. No message may contain a provider's personal data."""

from flask import Flask

from tabbas.config import Settings
from tabbas.extensions import mail
from tabbas.notifications.tasks import send_operations_mail
from tabbas.transactions import run_after_commit


def configure_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender or settings.operations_email,
    )
    mail.init_app(app)


def enqueue_operations_mail(subject: str, body: str) -> None:
    run_after_commit(lambda: send_operations_mail.delay(subject, body))
