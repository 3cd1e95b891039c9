"""Tell the query planner that a shop or a member determines the business

It otherwise multiplies the two selectivities, expects a handful of rows, and sorts a large
business's whole history for one page of a list.
"""

from alembic import op

revision = "0003"
down_revision = "0002"

DETERMINING_COLUMNS = [
    ("shifts", "shop_id"),
    ("shifts", "member_id"),
    ("expenses", "shop_id"),
    ("cash_movements", "shop_id"),
    ("cash_movements", "created_by"),
    ("correction_requests", "shop_id"),
    ("correction_requests", "member_id"),
    ("audit_entries", "member_id"),
]


def upgrade() -> None:
    for table, column in DETERMINING_COLUMNS:
        op.execute(
            f"CREATE STATISTICS st_{table}_{column} (dependencies) "
            f"ON {column}, business_id FROM {table}"
        )
