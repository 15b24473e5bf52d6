"""Add shift reviews and accidents"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "refused_punches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_refused_punches_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refused_punches")),
    )
    op.create_table(
        "accidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("severity", sa.String(40), nullable=False),
        sa.Column("witnesses", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_accidents_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_accidents_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_accidents_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accidents")),
    )
    op.create_index(
        op.f("ix_accidents_company_id_occurred_at_id"),
        "accidents",
        ["company_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_accidents_company_id_status"), "accidents", ["company_id", "status"], unique=False
    )
    op.create_index(op.f("ix_accidents_created_by"), "accidents", ["created_by"], unique=False)
    op.create_index(op.f("ix_accidents_employee_id"), "accidents", ["employee_id"], unique=False)
    op.create_table(
        "accident_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accident_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["accident_id"], ["accidents.id"], name=op.f("fk_accident_updates_accident_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_accident_updates_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_accident_updates_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accident_updates")),
    )
    op.create_index(
        op.f("ix_accident_updates_accident_id"), "accident_updates", ["accident_id"], unique=False
    )
    op.create_table(
        "late_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("minutes_late", sa.Integer(), nullable=False),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_late_reports_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["sent_by"], ["employees.id"], name=op.f("fk_late_reports_sent_by")
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_late_reports_shift_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_late_reports")),
        sa.UniqueConstraint("shift_id", name=op.f("uq_late_reports_shift_id")),
    )
    op.create_table(
        "shift_review_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("action", sa.String(40), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clock_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shift_review_entries_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_shift_review_entries_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"],
            ["shifts.id"],
            name=op.f("fk_shift_review_entries_shift_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_review_entries")),
    )
    op.create_index(
        op.f("ix_shift_review_entries_shift_id"), "shift_review_entries", ["shift_id"], unique=False
    )
    op.add_column(
        "shifts", sa.Column("absence_alerted", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "shifts", sa.Column("needs_review", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "shifts", sa.Column("auto_closed", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "shifts",
        sa.Column("correction_requested", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "shifts", sa.Column("corrected", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_index(
        "ix_shifts_awaiting_clock_in",
        "shifts",
        ["planned_start"],
        unique=False,
        postgresql_where=sa.text("status = 'planned' AND NOT needs_cover"),
    )
    op.create_index(
        "ix_shifts_needs_review",
        "shifts",
        ["company_id", "planned_start", "id"],
        unique=False,
        postgresql_where=sa.text("needs_review"),
    )
