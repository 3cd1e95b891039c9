"""An SMTP server on loopback, with the reading methods of InMemoryMailer."""

from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.server.mailers import InMemoryMailer
from kasklaar.adapters.mailer import Mail
from tests.support.processes import find_free_port


class SmtpInbox(InMemoryMailer):
    def __init__(self):
        super().__init__()
        self.messages = []
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()

    def start(self):
        self._controller = Controller(
            self, "127.0.0.1", self.port, server_hostname="localhost", ready_timeout=30
        )
        self._controller.start()

    def stop(self):
        self._controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.content, policy=policy.default)
        text, html = (message.get_body([subtype]).get_content() for subtype in ("plain", "html"))
        self.messages.append(message)
        self.mails += [Mail(to, message["Subject"], text, html) for to in envelope.rcpt_tos]
        return "250 OK"
