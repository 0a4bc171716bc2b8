import re
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class Mailbox:
    """An aiosmtpd handler that keeps what it receives."""

    controller: Controller

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_refusing = False

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.original_content or b"", policy=policy.default))
        return "250 OK"

    def find_latest_code(self) -> str | None:
        match = re.search(r"\b\d{6}\b", self.messages[-1].get_content())
        return match[0] if match else None
