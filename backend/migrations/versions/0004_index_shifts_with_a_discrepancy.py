"""Index the shifts that have a red badge"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_shifts_discrepancy",
        "shifts",
        ["business_id", "clock_in_at", "id"],
        postgresql_where=sa.text("has_discrepancy"),
    )
