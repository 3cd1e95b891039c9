import re

from kasklaar.adapters.mailer import Mail


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n", flush=True)


class InMemoryMailer:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.mails if mail.recipient == recipient]

    def get_latest_code(self, recipient: str) -> str:
        codes: list[str] = re.findall(r"\b\d{6}\b", self.list_mails(recipient)[-1].text)
        return codes[0]
