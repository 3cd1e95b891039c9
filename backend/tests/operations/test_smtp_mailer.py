from html import escape
from unittest.mock import AsyncMock

import aiosmtplib
import pytest
from pydantic import AnyUrl, NameEmail

from kasklaar.adapters.mailer import Mail, SmtpMailer
from tests.support.api_user import ApiUser

MAIL = Mail("employee@example.com", "Subject", "Text", "<p>Text</p>")


async def get_send_options(monkeypatch, smtp_url):
    send = AsyncMock()
    monkeypatch.setattr(aiosmtplib, "send", send)
    await SmtpMailer(AnyUrl(smtp_url), NameEmail("", "kasklaar@example.com")).send_mail(MAIL)
    return send.call_args.kwargs


@pytest.mark.parametrize(
    ("smtp_url", "expected_port", "expected_tls_options"),
    [
        ("smtp://smtp.example.com", 587, {"start_tls"}),
        ("smtp://smtp.example.com:2525", 2525, {"start_tls"}),
        ("smtps://smtp.example.com", 465, {"use_tls"}),
        ("smtp://localhost:1025", 1025, set()),
    ],
)
async def test_mailer_requires_tls_unless_host_is_loopback(
    monkeypatch, smtp_url, expected_port, expected_tls_options
):
    options = await get_send_options(monkeypatch, smtp_url)

    assert options["port"] == expected_port
    assert {name for name in ("start_tls", "use_tls") if options[name]} == expected_tls_options


async def test_mailer_decodes_credentials(monkeypatch):
    options = await get_send_options(monkeypatch, "smtp://shop%40example.com:a%2Fb@example.com")

    assert (options["username"], options["password"]) == ("shop@example.com", "a/b")


@pytest.mark.parametrize(
    "name",
    [
        "Palm\r\nBcc: other@example.com",
        "=?utf-8?q?Palm=0D=0ABcc:_other@example.com?=",
        "<a href=//example.com>Palm</a> & Zn",
        "{{ 7 * 7 }} {member_name}",
        "Café Één 中国商店 " * 4,
    ],
)
async def test_invite_mail_shows_names_as_text(server_client, inbox, name):
    owner = await (await ApiUser.sign_in(server_client, inbox)).create_business(name=name)
    stored_name = " ".join(name.split())

    member = await owner.add_member(display_name=name)

    mail, message = inbox.mails[-2], inbox.messages[-2]
    assert (mail.recipient, message["Bcc"]) == (member.email, None)
    assert mail.subject == f"{stored_name} nodigt u uit voor Kasklaar"
    assert f"Welkom, {stored_name}" in mail.text
    assert f"Welkom, {escape(stored_name)}" in mail.html
