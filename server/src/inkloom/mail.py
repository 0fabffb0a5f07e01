from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

import aiosmtplib

from inkloom.settings import Settings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 20


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(body)
    use_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=use_tls,
        # STARTTLS is mandatory when there are credentials to send, and opportunistic otherwise.
        start_tls=True if settings.smtp_username and not use_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
