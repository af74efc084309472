import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import NamedTuple

import aiosmtplib

from visitseal.errors import ApiError
from visitseal.settings import Settings

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class EmailUnavailableError(ApiError):
    status, code = 503, "email_unavailable"


class Message(NamedTuple):
    subject: str
    body: str


def join_lines(text: str) -> str:
    """Keep typed text from passing as a paragraph of VisitSeal's own."""
    return " ".join(text.split())


async def send_email(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].rpartition("@")[2])
    message.set_content(body)
    try:
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # Only the type is logged: the server's reply can quote the recipient's address.
        logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise EmailUnavailableError("The SMTP server did not accept the message.") from None
