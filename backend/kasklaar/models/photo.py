from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasklaar.models.base import CreationTime, Record


class Photo(Record):
    """The id is derived from the account and the client id, so a repeated upload has one row."""

    __tablename__ = "photos"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    client_id: Mapped[UUID]
    created_at: Mapped[CreationTime]
