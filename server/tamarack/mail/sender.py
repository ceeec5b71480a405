import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from tamarack.mail.settings import MailSettings, get_mail_settings

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 15


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message."""


def connect_to_server(settings: MailSettings) -> smtplib.SMTP:
    address = (settings.smtp_host, settings.smtp_port)
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(*address, timeout=TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(*address, timeout=TIMEOUT_SECONDS)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, or log the cause and raise `MailDeliveryError`."""
    settings = get_mail_settings()
    _, sender_address = parseaddr(settings.mail_from)
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(body, cte="quoted-printable")
    try:
        with connect_to_server(settings) as connection:
            if settings.smtp_security == "starttls":
                # Without a context, smtplib accepts any certificate.
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)
    except OSError as error:
        logger.error("Cannot send mail through SMTP_HOST=%s: %r", settings.smtp_host, error)
        raise MailDeliveryError from error
