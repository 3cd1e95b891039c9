from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from kasklaar.domain.periods import get_current_time

BusinessId = Annotated[UUID, mapped_column(ForeignKey("businesses.id"))]
ShopId = Annotated[UUID, mapped_column(ForeignKey("shops.id"))]
MemberId = Annotated[UUID, mapped_column(ForeignKey("members.id"))]
ShiftId = Annotated[UUID, mapped_column(ForeignKey("shifts.id"))]
PhotoId = Annotated[UUID, mapped_column(ForeignKey("photos.id"))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(18, 2),
        list[UUID]: ARRAY(Uuid),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
    # Generated columns come back with each INSERT and UPDATE.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
