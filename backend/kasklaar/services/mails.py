"""The content of the e-mails that the server sends."""

from datetime import timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from kasklaar.adapters.mailer import Mail
from kasklaar.domain.enums import Language
from kasklaar.models import Business, Member
from kasklaar.schemas.auth import CodeRequest

TEMPLATES = Environment(
    loader=PackageLoader("kasklaar"), autoescape=select_autoescape(), undefined=StrictUndefined
)

SIGN_IN_TEXTS = {
    Language.NL: {
        "subject": "Uw inlogcode voor Kasklaar",
        "heading": "Uw inlogcode",
        "introduction": "Vul deze code in de Kasklaar-app in.",
        "explanation": "De code is {minute_count} minuten geldig en werkt één keer.",
        "footer": "Heeft u geen code aangevraagd? Dan hoeft u niets te doen. Deel de code nooit.",
    },
    Language.EN: {
        "subject": "Your Kasklaar sign-in code",
        "heading": "Your sign-in code",
        "introduction": "Enter this code in the Kasklaar app.",
        "explanation": "The code is valid for {minute_count} minutes and works once.",
        "footer": "Did you not ask for a code? Then there is nothing to do. Never share the code.",
    },
}

INVITE_TEXTS = {
    Language.NL: {
        "subject": "{business_name} nodigt u uit voor Kasklaar",
        "heading": "Welkom, {member_name}",
        "introduction": "{business_name} houdt de kas en de uren bij in Kasklaar. "
        "Installeer de app op uw telefoon en log in met dit e-mailadres:",
        "explanation": "U krijgt dan een inlogcode per e-mail. Een wachtwoord is niet nodig.",
        "footer": "Kent u dit bedrijf niet? Dan hoeft u niets te doen.",
    },
    Language.EN: {
        "subject": "{business_name} invites you to Kasklaar",
        "heading": "Welcome, {member_name}",
        "introduction": "{business_name} keeps its cash and hours in Kasklaar. "
        "Install the app on your phone and sign in with this e-mail address:",
        "explanation": "You then get a sign-in code by e-mail. No password is needed.",
        "footer": "Do you not know this business? Then there is nothing to do.",
    },
}


def build_sign_in_mail(request: CodeRequest, code: str, lifetime: timedelta) -> Mail:
    texts = _format_texts(
        SIGN_IN_TEXTS[request.language], minute_count=lifetime // timedelta(minutes=1)
    )
    return _render_mail(request.email, request.language, texts, highlight=code, is_code=True)


def build_invite_mail(member: Member, business: Business, language: Language) -> Mail:
    texts = _format_texts(
        INVITE_TEXTS[language], business_name=business.name, member_name=member.display_name
    )
    return _render_mail(member.email, language, texts, highlight=member.email, is_code=False)


def _format_texts(templates: dict[str, str], **values: object) -> dict[str, str]:
    return {name: template.format(**values) for name, template in templates.items()}


def _render_mail(
    recipient: str, language: Language, texts: dict[str, str], *, highlight: str, is_code: bool
) -> Mail:
    context = {**texts, "language": language, "highlight": highlight, "is_code": is_code}
    return Mail(
        recipient=recipient,
        subject=texts["subject"],
        text=TEMPLATES.get_template("mail.txt").render(context),
        html=TEMPLATES.get_template("mail.html").render(context),
    )
