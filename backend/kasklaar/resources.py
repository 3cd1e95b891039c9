from dataclasses import dataclass

import jwt

from kasklaar.adapters.mailer import Mailer
from kasklaar.adapters.media_store import MediaStore
from kasklaar.database import Database
from kasklaar.services.event_hub import EventHub
from kasklaar.services.sign_in import CodeGenerator


@dataclass(frozen=True)
class Resources:
    """What all requests of one server process share."""

    database: Database
    event_hub: EventHub
    mailer: Mailer
    media_store: MediaStore
    generate_code: CodeGenerator
    jwt_key: jwt.Key
