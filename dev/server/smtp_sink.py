"""An SMTP server that prints each mail and keeps the latest one per recipient."""

import asyncio
import re
import socket
from email import message_from_bytes, policy

import gevent
from aiosmtpd.smtp import SMTP, Envelope, Session


class SmtpSink:
    def __init__(self) -> None:
        self.latest_mail_by_recipient: dict[str, dict[str, str | None]] = {}
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port: int = self._listener.getsockname()[1]

    def start(self) -> None:
        gevent.spawn(asyncio.run, self._serve())

    async def _serve(self) -> None:
        loop = asyncio.get_running_loop()
        server = await loop.create_server(lambda: SMTP(self, hostname="localhost"), sock=self._listener)
        await server.serve_forever()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        subject, body = str(message["Subject"]), message.get_content()
        code_match = re.search(r"\b\d{6}\b", body)
        for recipient in envelope.rcpt_tos:
            print(f"\n--- Mail to {recipient}: {subject}\n{body}\n---", flush=True)
            mail = {"subject": subject, "body": body, "code": code_match[0] if code_match else None}
            self.latest_mail_by_recipient[recipient] = mail
        return "250 OK"
