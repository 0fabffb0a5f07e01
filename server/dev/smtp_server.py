import json
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class MailLogHandler:
    """Prints each message and appends it to `log_path` as a line of JSON."""

    def __init__(self, log_path: Path) -> None:
        self._log_path = log_path

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = {"to": message["To"], "subject": message["Subject"], "body": message.get_content()}
        print("To: {to}\nSubject: {subject}\n\n{body}".format(**mail), flush=True)
        with self._log_path.open("a") as log_file:
            log_file.write(json.dumps(mail) + "\n")
        return "250 OK"


@contextmanager
def run_smtp_server(port: int, log_path: Path) -> Iterator[None]:
    controller = Controller(
        MailLogHandler(log_path), "127.0.0.1", port, server_hostname="localhost", ready_timeout=30
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
