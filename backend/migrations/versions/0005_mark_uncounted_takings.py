"""Mark the cash movements that substitute for the count of a force-closed shift"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "cash_movements",
        sa.Column("is_uncounted_takings", sa.Boolean(), server_default="false", nullable=False),
    )
