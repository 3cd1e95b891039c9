"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tolerance_srd", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("last_slip_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sign_in_lockouts",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_lockouts")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "manager", "employee", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("hourly_wage_srd", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("shop_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "deactivated",
                name="memberstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_user_id"], ["accounts.id"], name=op.f("fk_members_auth_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_members_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("business_id", "email", name=op.f("uq_members_business_id_email")),
    )
    op.create_index(op.f("ix_members_auth_user_id"), "members", ["auth_user_id"], unique=False)
    op.create_index(op.f("ix_members_email"), "members", ["email"], unique=False)
    op.create_index(
        "uq_members_active_email",
        "members",
        ["email"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_photos_account_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "shops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_shops_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shops")),
    )
    op.create_index(op.f("ix_shops_business_id"), "shops", ["business_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("shop_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "business",
                "shop",
                "member",
                "shift",
                "expense",
                "cash_movement",
                "correction_request",
                name="entity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "void",
                "invite",
                "leave",
                "review",
                "force_close",
                "adjust",
                "confirm",
                "approve",
                "reject",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("after", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_audit_entries_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_audit_entries_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_business_id_at_id"),
        "audit_entries",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_business_id_entity_at_id"),
        "audit_entries",
        ["business_id", "entity", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_entity_id"), "audit_entries", ["entity_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_member_id_at_id"),
        "audit_entries",
        ["member_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "rent",
                "utilities",
                "supplies",
                "transport",
                "other",
                name="expensecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_srd", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("receipt_photo_id", sa.Uuid(), nullable=True),
        sa.Column("paid_from_till", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_srd > 0", name=op.f("ck_expenses_positive_amount")),
        sa.CheckConstraint(
            "paid_from_till = (paid_at IS NOT NULL)", name=op.f("ck_expenses_payment_time")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_expenses_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_expenses_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["receipt_photo_id"], ["photos.id"], name=op.f("fk_expenses_receipt_photo_id")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_expenses_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
        sa.UniqueConstraint(
            "client_id", "created_by", name=op.f("uq_expenses_client_id_created_by")
        ),
    )
    op.create_index(
        op.f("ix_expenses_business_id_date_created_at_id"),
        "expenses",
        ["business_id", "date", "created_at", "id"],
        unique=False,
        postgresql_include=["shop_id", "category", "amount_srd", "voided"],
    )
    op.create_index(
        op.f("ix_expenses_receipt_photo_id"), "expenses", ["receipt_photo_id"], unique=False
    )
    op.create_index(
        op.f("ix_expenses_shop_id_date_created_at_id"),
        "expenses",
        ["shop_id", "date", "created_at", "id"],
        unique=False,
        postgresql_include=["business_id", "category", "amount_srd", "voided"],
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_in_received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wage_at_shift_srd", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed",
                "flagged",
                "reviewed",
                name="shiftstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("opening_float_srd", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("clock_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hours", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("labor_cost_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("force_closed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("close_client_id", sa.Uuid(), nullable=True),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("close_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("slip_number", sa.Integer(), nullable=True),
        sa.Column("commission_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("balance_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("counted_cash_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("expected_cash_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("difference_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("tolerance_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("sheet_photo_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "automatic_adjustment_srd",
            sa.Numeric(precision=18, scale=2),
            server_default="0",
            nullable=False,
        ),
        sa.Column(
            "manual_adjustment_srd",
            sa.Numeric(precision=18, scale=2),
            server_default="0",
            nullable=False,
        ),
        sa.Column(
            "commission_adjustment_srd",
            sa.Numeric(precision=18, scale=2),
            server_default="0",
            nullable=False,
        ),
        sa.Column(
            "hours_adjustment",
            sa.Numeric(precision=18, scale=2),
            server_default="0",
            nullable=False,
        ),
        sa.Column("time_replaced", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("overlapping", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("reviewed_by", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_since_review", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "work_date",
            sa.Date(),
            sa.Computed("(clock_in_at AT TIME ZONE INTERVAL '-03:00')::date", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "adjusted_difference_srd",
            sa.Numeric(precision=18, scale=2),
            sa.Computed(
                "difference_srd + automatic_adjustment_srd + manual_adjustment_srd", persisted=True
            ),
            nullable=True,
        ),
        sa.Column(
            "adjusted_commission_srd",
            sa.Numeric(precision=18, scale=2),
            sa.Computed(
                """
                coalesce(commission_srd + commission_adjustment_srd,
                    nullif(commission_adjustment_srd, 0))
                """,
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column(
            "adjusted_hours",
            sa.Numeric(precision=18, scale=2),
            sa.Computed("hours + hours_adjustment", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "adjusted_labor_cost_srd",
            sa.Numeric(precision=18, scale=2),
            sa.Computed("round((hours + hours_adjustment) * wage_at_shift_srd, 2)", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "has_discrepancy",
            sa.Boolean(),
            sa.Computed(
                """
                status <> 'reviewed' AND counted_at IS NOT NULL
                AND abs(difference_srd + automatic_adjustment_srd) > tolerance_srd
                """,
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "review_reason",
            sa.Enum(
                "flagged",
                "explained",
                "late_count",
                "reconciled_after_review",
                "force_closed",
                "time_replaced",
                "overlapping",
                "adjusted_outside_tolerance",
                "open_too_long",
                "unconfirmed_movement",
                "correction_requested",
                name="reviewreason",
                native_enum=False,
                length=32,
            ),
            sa.Computed(
                """
                CASE
                    WHEN status = 'reviewed' AND changed_since_review THEN 'reconciled_after_review'
                    WHEN status = 'reviewed' THEN NULL
                    WHEN status <> 'reviewed' AND counted_at IS NOT NULL
                        AND abs(difference_srd + automatic_adjustment_srd) > tolerance_srd
                        THEN 'flagged'
                    WHEN status = 'flagged' THEN 'explained'
                    WHEN force_closed AND counted_at IS NOT NULL THEN 'late_count'
                    WHEN force_closed THEN 'force_closed'
                    WHEN time_replaced THEN 'time_replaced'
                    WHEN overlapping THEN 'overlapping'
                    WHEN abs(difference_srd + automatic_adjustment_srd + manual_adjustment_srd)
                        > tolerance_srd THEN 'adjusted_outside_tolerance'
                END
                """,
                persisted=True,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(status = 'open') = (clock_out_at IS NULL)", name=op.f("ck_shifts_open_status")
        ),
        sa.CheckConstraint("clock_out_at >= clock_in_at", name=op.f("ck_shifts_time_order")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_shifts_business_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_shifts_member_id")),
        sa.ForeignKeyConstraint(
            ["reviewed_by"], ["members.id"], name=op.f("fk_shifts_reviewed_by")
        ),
        sa.ForeignKeyConstraint(
            ["sheet_photo_id"], ["photos.id"], name=op.f("fk_shifts_sheet_photo_id")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_shifts_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint(
            "business_id", "slip_number", name=op.f("uq_shifts_business_id_slip_number")
        ),
        sa.UniqueConstraint("client_id", "member_id", name=op.f("uq_shifts_client_id_member_id")),
        sa.UniqueConstraint(
            "close_client_id", "member_id", name=op.f("uq_shifts_close_client_id_member_id")
        ),
    )
    op.create_index(
        op.f("ix_shifts_business_id_clock_in_at_id"),
        "shifts",
        ["business_id", "clock_in_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_business_id_status_clock_in_at_id"),
        "shifts",
        ["business_id", "status", "clock_in_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_member_id_clock_in_at_id"),
        "shifts",
        ["member_id", "clock_in_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_member_id_clock_out_at"),
        "shifts",
        ["member_id", "clock_out_at"],
        unique=False,
    )
    op.create_index(
        "ix_shifts_open",
        "shifts",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("clock_out_at IS NULL"),
    )
    op.create_index(
        "ix_shifts_review_queue",
        "shifts",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("review_reason IS NOT NULL"),
    )
    op.create_index(op.f("ix_shifts_sheet_photo_id"), "shifts", ["sheet_photo_id"], unique=False)
    op.create_index(
        op.f("ix_shifts_shop_id_clock_in_at_id"),
        "shifts",
        ["shop_id", "clock_in_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_shop_id_counted_at_client_id"),
        "shifts",
        ["shop_id", "counted_at", "client_id"],
        unique=False,
    )
    op.create_index(
        "ix_shifts_uncounted",
        "shifts",
        ["shop_id", "clock_out_at"],
        unique=False,
        postgresql_where=sa.text("counted_at IS NULL"),
    )
    op.create_index(
        "uq_shifts_open_member",
        "shifts",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text("clock_out_at IS NULL"),
    )
    op.create_table(
        "adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "adjustment_type",
            sa.Enum(
                "cash", "commission", "hours", name="adjustmenttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("hours", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("affects_till", sa.Boolean(), nullable=False),
        sa.Column(
            "reconciliation_cause",
            sa.Enum(
                "late_count",
                "late_movement",
                "voided_movement",
                "edited_expense",
                name="reconciliationcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(amount_srd, hours) = 1", name=op.f("ck_adjustments_one_value")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_adjustments_created_by")
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_adjustments_shift_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adjustments")),
        sa.UniqueConstraint(
            "client_id", "created_by", name=op.f("uq_adjustments_client_id_created_by")
        ),
    )
    op.create_index(op.f("ix_adjustments_shift_id"), "adjustments", ["shift_id"], unique=False)
    op.create_table(
        "banknote_counts",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("denomination", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("amount_srd", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_banknote_counts_shift_id")
        ),
        sa.PrimaryKeyConstraint("shift_id", "denomination", name=op.f("pk_banknote_counts")),
    )
    op.create_table(
        "cash_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "movement_type",
            sa.Enum(
                "cash_in",
                "cash_out",
                "bank_deposit",
                "expense",
                name="movementtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_srd", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column(
            "signed_amount_srd",
            sa.Numeric(precision=18, scale=2),
            sa.Computed(
                "CASE WHEN movement_type = 'cash_in' THEN amount_srd ELSE -amount_srd END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expense_id", sa.Uuid(), nullable=True),
        sa.Column("adjustment_id", sa.Uuid(), nullable=True),
        sa.Column("needs_confirmation", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("confirmed_by", sa.Uuid(), nullable=True),
        sa.Column("voided", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_srd > 0", name=op.f("ck_cash_movements_positive_amount")),
        sa.ForeignKeyConstraint(
            ["adjustment_id"], ["adjustments.id"], name=op.f("fk_cash_movements_adjustment_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_cash_movements_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["confirmed_by"], ["members.id"], name=op.f("fk_cash_movements_confirmed_by")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_cash_movements_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["expense_id"], ["expenses.id"], name=op.f("fk_cash_movements_expense_id")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_cash_movements_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_movements")),
    )
    op.create_index(
        op.f("ix_cash_movements_business_id_occurred_at_id"),
        "cash_movements",
        ["business_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_movements_created_by_occurred_at_id"),
        "cash_movements",
        ["created_by", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_movements_expense_id"), "cash_movements", ["expense_id"], unique=False
    )
    op.create_index(
        op.f("ix_cash_movements_shop_id_occurred_at_id"),
        "cash_movements",
        ["shop_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_cash_movements_unconfirmed",
        "cash_movements",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("needs_confirmation"),
    )
    op.create_index(
        "uq_cash_movements_client_id",
        "cash_movements",
        ["client_id", "created_by"],
        unique=True,
        postgresql_where=sa.text("expense_id IS NULL AND adjustment_id IS NULL"),
    )
    op.create_table(
        "correction_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "adjustment_type",
            sa.Enum(
                "cash", "commission", "hours", name="adjustmenttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount_srd", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("hours", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "approved",
                "rejected",
                name="correctionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("adjustment_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(amount_srd, hours) = 1", name=op.f("ck_correction_requests_one_value")
        ),
        sa.ForeignKeyConstraint(
            ["adjustment_id"], ["adjustments.id"], name=op.f("fk_correction_requests_adjustment_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_correction_requests_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["members.id"], name=op.f("fk_correction_requests_decided_by")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_correction_requests_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_correction_requests_shift_id")
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_correction_requests_shop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_correction_requests")),
        sa.UniqueConstraint(
            "client_id", "member_id", name=op.f("uq_correction_requests_client_id_member_id")
        ),
    )
    op.create_index(
        op.f("ix_correction_requests_business_id_created_at_id"),
        "correction_requests",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_correction_requests_member_id_created_at_id"),
        "correction_requests",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_correction_requests_business_id_status_created_at_id"),
        "correction_requests",
        ["business_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_correction_requests_shift_id"), "correction_requests", ["shift_id"], unique=False
    )
