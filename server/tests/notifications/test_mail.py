import ssl
from email import message_from_bytes, policy
from unittest.mock import patch

import pytest

from tabbas.notifications.mail import configure_mail
from tabbas.notifications.tasks import send_operations_mail
from tests.operations_factories import MIXED_TEXT


@pytest.fixture
def smtp_class():
    with patch("smtplib.SMTP", autospec=True) as smtp_class:
        yield smtp_class


@pytest.fixture
def mail_settings(app, settings, monkeypatch):
    mail_settings = settings.model_copy(
        update={"mail_server": "127.0.0.1", "operations_email": "operations@example.com"}
    )
    monkeypatch.setitem(app.config, "SETTINGS", mail_settings)
    configure_mail(app, mail_settings)
    yield mail_settings
    configure_mail(app, settings)


def test_mail_is_skipped_without_a_mail_server(smtp_class):
    send_operations_mail("Subject", "Body")

    smtp_class.assert_not_called()


def test_mail_goes_to_the_operations_address(smtp_class, mail_settings):
    send_operations_mail("Subject", "Body")

    _sender, recipients, *_ = smtp_class.return_value.sendmail.call_args.args
    assert recipients == [mail_settings.operations_email]


@pytest.mark.usefixtures("mail_settings")
def test_body_is_sent_unchanged_as_plain_text(smtp_class):
    send_operations_mail("Subject", MIXED_TEXT)

    _sender, _recipients, content, *_ = smtp_class.return_value.sendmail.call_args.args
    plain_part = message_from_bytes(content, policy=policy.default).get_body(("plain",))
    assert plain_part.get_content().splitlines() == MIXED_TEXT.splitlines()


@pytest.mark.usefixtures("mail_settings")
def test_starttls_verifies_the_certificate_and_the_host_name(smtp_class):
    send_operations_mail("Subject", "Body")

    context = smtp_class.return_value.starttls.call_args.kwargs["context"]
    assert (context.verify_mode, context.check_hostname) == (ssl.CERT_REQUIRED, True)
