"""Production entry: `uvicorn kasklaar.main:app`."""

from pathlib import Path
from urllib.parse import unquote

from kasklaar.adapters.disk_media_store import DiskMediaStore
from kasklaar.adapters.mailer import SmtpMailer
from kasklaar.app import create_app
from kasklaar.settings import Settings, load_settings

settings = load_settings(Settings)

app = create_app(
    database_url=str(settings.database_url),
    jwt_secret=settings.jwt_secret.get_secret_value(),
    mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
    media_store=DiskMediaStore(Path(unquote(settings.media_storage_url.path or ""))),
)
