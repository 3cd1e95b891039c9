import re


class InMemoryMailer:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)

    def list_mails(self, recipient):
        return [mail for mail in self.mails if mail.recipient == recipient]

    def get_latest_code(self, recipient):
        return re.search(r"\b\d{6}\b", self.list_mails(recipient)[-1].text).group()
