"""Production entry: `uvicorn kasklaar.main:app`."""

import gc
from pathlib import Path
from urllib.parse import unquote

from pydantic import AnyUrl

from kasklaar.adapters.disk_media_store import DiskMediaStore
from kasklaar.adapters.mailer import SmtpMailer
from kasklaar.adapters.media_store import MediaStore
from kasklaar.adapters.s3_media_store import S3MediaStore
from kasklaar.app import create_app
from kasklaar.logs import configure_logging
from kasklaar.middleware.https import HttpsMiddleware
from kasklaar.middleware.request_log import RequestLogMiddleware
from kasklaar.settings import Settings, load_settings


def create_media_store(url: AnyUrl) -> MediaStore:
    path = unquote(url.path or "")
    if url.scheme == "s3":
        return S3MediaStore(bucket=str(url.host), prefix=path)
    return DiskMediaStore(Path(path))


settings = load_settings(Settings)
configure_logging()

api = create_app(
    database_url=str(settings.database_url),
    jwt_secret=settings.jwt_secret.get_secret_value(),
    mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
    media_store=create_media_store(settings.media_storage_url),
)
# Wrapped from the outside, so that a 500 response also gets their headers.
app = RequestLogMiddleware(HttpsMiddleware(api))

# Start-up objects live as long as the process. A full collection that scans them stalls requests.
gc.freeze()
