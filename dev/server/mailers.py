from collections import defaultdict

from kasklaar.adapters.mailer import Mail


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n", flush=True)


class InMemoryMailer:
    def __init__(self) -> None:
        self.mails_by_recipient: defaultdict[str, list[Mail]] = defaultdict(list)

    async def send_mail(self, mail: Mail) -> None:
        self.mails_by_recipient[mail.recipient].append(mail)
