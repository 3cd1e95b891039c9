"""Every limit that the server enforces on input. docs/reliability.md lists them."""

from datetime import timedelta
from typing import NamedTuple


class RateLimit(NamedTuple):
    name: str
    max_count: int
    window: timedelta


MAX_JSON_BODY_BYTES = 64 * 1024
MAX_PHOTO_BODY_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
# Per server process. Each waiting upload holds its bytes in memory.
MAX_WAITING_UPLOAD_COUNT = 50

MAX_NAME_LENGTH = 60
MAX_TEXT_LENGTH = 1000
MIN_REASON_LENGTH = 5
MAX_BANKNOTE_QUANTITY = 9999
MAX_HOURS_ADJUSTMENT = 1000
# An event lists the shops before and after an edit, and a NOTIFY payload holds 8,000 bytes.
MAX_SHOPS_PER_MEMBER = 80

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_DATE_RANGE_DAYS = 731

WEBSOCKET_AUTHENTICATION_TIMEOUT = timedelta(seconds=5)

CODE_REQUESTS_PER_EMAIL = RateLimit("code_requests_per_email", 10, timedelta(minutes=15))
CODE_REQUESTS_PER_IP = RateLimit("code_requests_per_ip", 1000, timedelta(minutes=15))
VERIFICATIONS_PER_IP = RateLimit("verifications_per_ip", 2000, timedelta(minutes=15))
INVITES_PER_ACCOUNT = RateLimit("invites_per_account", 200, timedelta(days=1))
UPLOADS_PER_ACCOUNT = RateLimit("uploads_per_account", 300, timedelta(hours=1))
