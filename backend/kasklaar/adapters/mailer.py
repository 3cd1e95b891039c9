import asyncio
from dataclasses import dataclass
from email.header import Header
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl, NameEmail

from kasklaar.errors import ErrorCode, ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise ServiceUnavailableError when the mail was not accepted for delivery."""


class SmtpMailer:
    def __init__(self, smtp_url: AnyUrl, sender: NameEmail) -> None:
        self._url = smtp_url
        self._sender = sender

    async def send_mail(self, mail: Mail) -> None:
        url = self._url
        uses_implicit_tls = url.scheme == "smtps"
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=str(url.host).strip("[]"),
                    port=url.port or DEFAULT_PORTS[url.scheme],
                    username=unquote(url.username) if url.username else None,
                    password=unquote(url.password) if url.password else None,
                    use_tls=uses_implicit_tls,
                    start_tls=not uses_implicit_tls and url.host not in LOOPBACK_HOSTS,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise ServiceUnavailableError(
                ErrorCode.MAIL_UNAVAILABLE, f"SMTP delivery failed with {type(error).__name__}"
            ) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr((self._sender.name, self._sender.email))
        message["To"] = mail.recipient
        # Assigning the header would decode a business name such as "=?utf-8?q?a=0ABcc:b?=".
        message.set_raw("Subject", Header(mail.subject, "utf-8", header_name="Subject").encode())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._sender.email.partition("@")[2])
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
