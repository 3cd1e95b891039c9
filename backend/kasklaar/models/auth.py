"""Accounts, and the short-lived rows of sign-in, which are not business records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasklaar.models.base import Base, CreationTime, Record


class Account(Record):
    __tablename__ = "accounts"

    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]


class AuthSession(Record):
    """A token is valid while its row exists and has not expired."""

    __tablename__ = "auth_sessions"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class SignInLockout(Base):
    """Counts the failed attempts of one address until `expires_at`."""

    __tablename__ = "sign_in_lockouts"

    email: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
