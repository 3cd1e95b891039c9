from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, select, text
from sqlalchemy.orm import Mapped, MappedSQLExpression, column_property, mapped_column

from kasklaar.domain.enums import MemberStatus, Role
from kasklaar.models.base import BusinessId, CreationTime, Record


class Business(Record):
    __tablename__ = "businesses"

    name: Mapped[str]
    currency: Mapped[str] = mapped_column(default="SRD")
    tolerance_srd: Mapped[Decimal] = mapped_column(default=Decimal("25.00"))
    last_slip_number: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreationTime]


class Shop(Record):
    __tablename__ = "shops"

    business_id: Mapped[BusinessId] = mapped_column(index=True)
    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]


class Member(Record):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("business_id", "email"),
        Index(
            "uq_members_active_email",
            "email",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    business_id: Mapped[BusinessId]
    # Null until the invite is accepted.
    auth_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"), index=True)
    email: Mapped[str] = mapped_column(index=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    hourly_wage_srd: Mapped[Decimal]
    # Empty for an owner, who has every shop.
    shop_ids: Mapped[list[UUID]]
    status: Mapped[MemberStatus]
    created_at: Mapped[CreationTime]


def map_name(
    name_column: Mapped[str], condition: ColumnElement[bool], table: type[Record]
) -> MappedSQLExpression[str]:
    name_query = select(name_column).where(condition).correlate_except(table).scalar_subquery()
    return column_property(name_query, expire_on_flush=False)


def map_shop_name(shop_id: Mapped[UUID]) -> MappedSQLExpression[str]:
    """Return a read-only attribute that loads the shop's name with the record."""
    return map_name(Shop.name, Shop.id == shop_id, Shop)


def map_member_name(member_id: Mapped[UUID] | Mapped[UUID | None]) -> MappedSQLExpression[str]:
    """Return a read-only attribute that loads the member's name with the record."""
    return map_name(Member.display_name, Member.id == member_id, Member)
