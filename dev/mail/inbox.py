"""An SMTP server that delivers nothing and keeps each message in memory."""

from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMessage:
    recipient: str
    subject: str
    body: str


class Inbox:
    """An aiosmtpd handler."""

    def __init__(self) -> None:
        self.messages: list[ReceivedMessage] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.insert(
            0, ReceivedMessage(message["To"], message["Subject"], message.get_content())
        )
        return "250 OK"
