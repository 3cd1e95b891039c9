"""Make PostgreSQL reject the deletion and overwriting of business records"""

from alembic import op

revision = "0002"
down_revision = "0001"

APPEND_ONLY_TABLES = ["adjustments", "audit_entries", "banknote_counts", "photos"]
UPDATABLE_TABLES = [
    "accounts",
    "businesses",
    "cash_movements",
    "correction_requests",
    "expenses",
    "members",
    "shifts",
    "shops",
]

# (trigger name, table, condition under which the columns are fixed, columns)
FIXED_COLUMNS = [
    (
        "keep_clock_in",
        "shifts",
        "true",
        "id business_id shop_id member_id client_id clock_in_at clock_in_received_at "
        "wage_at_shift_srd",
    ),
    (
        "keep_clock_out",
        "shifts",
        "OLD.clock_out_at IS NOT NULL",
        "clock_out_at hours labor_cost_srd force_closed",
    ),
    (
        "keep_cash_count",
        "shifts",
        "OLD.counted_at IS NOT NULL",
        "close_client_id counted_at close_received_at slip_number opening_float_srd "
        "commission_srd balance_srd counted_cash_srd expected_cash_srd difference_srd "
        "tolerance_srd sheet_photo_id note",
    ),
    (
        "keep_movement",
        "cash_movements",
        "true",
        "id business_id shop_id client_id movement_type amount_srd note occurred_at expense_id "
        "adjustment_id created_by created_at",
    ),
    ("keep_void", "cash_movements", "OLD.voided", "voided void_reason"),
    (
        "keep_void",
        "expenses",
        "OLD.voided",
        "shop_id date category amount_srd note receipt_photo_id voided void_reason",
    ),
]


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation USING MESSAGE =
                format('%s on %s is rejected by trigger %s', TG_OP, TG_TABLE_NAME, TG_NAME);
        END $$
    """)
    for table in APPEND_ONLY_TABLES:
        reject_statements(table, "UPDATE OR DELETE OR TRUNCATE")
    for table in UPDATABLE_TABLES:
        reject_statements(table, "DELETE OR TRUNCATE")
    for trigger_name, table, condition, columns in FIXED_COLUMNS:
        old_values = ", ".join(f"OLD.{column}" for column in columns.split())
        new_values = ", ".join(f"NEW.{column}" for column in columns.split())
        op.execute(f"""
            CREATE TRIGGER {trigger_name} AFTER UPDATE ON {table} FOR EACH ROW
            WHEN ({condition} AND ({old_values}) IS DISTINCT FROM ({new_values}))
            EXECUTE FUNCTION reject_change()
        """)


def reject_statements(table: str, operations: str) -> None:
    op.execute(f"""
        CREATE TRIGGER keep_records BEFORE {operations} ON {table}
        FOR EACH STATEMENT EXECUTE FUNCTION reject_change()
    """)
