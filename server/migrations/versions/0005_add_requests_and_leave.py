"""Add requests, leave and workflows"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "approval_workflows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("step_department_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("step_title_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_approval_workflows_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approval_workflows")),
        sa.UniqueConstraint(
            "company_id", "type", name=op.f("uq_approval_workflows_company_id_type")
        ),
    )
    op.create_table(
        "holiday_overrides",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_holiday_overrides_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "date", name=op.f("pk_holiday_overrides")),
    )
    op.create_table(
        "leave_adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("days", sa.Numeric(precision=4, scale=1), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_leave_adjustments_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_leave_adjustments_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_leave_adjustments_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_adjustments")),
    )
    op.create_index(
        op.f("ix_leave_adjustments_employee_id_year_created_at_id"),
        "leave_adjustments",
        ["employee_id", "year", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "past_allowances",
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("last_year", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("days", sa.Numeric(precision=4, scale=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_past_allowances_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_past_allowances_employee_id")
        ),
        sa.PrimaryKeyConstraint("employee_id", "last_year", name=op.f("pk_past_allowances")),
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("step_index", sa.Integer(), nullable=False),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("leave_type", sa.String(40), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("half_day", sa.String(40), nullable=True),
        sa.Column("leave_days", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("cover_employee_id", sa.Uuid(), nullable=True),
        sa.Column("covered_shift_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("overtime_type", sa.String(40), nullable=True),
        sa.Column("overtime_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("overtime_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("overtime_minutes", sa.Integer(), nullable=True),
        sa.Column("clinic_name", sa.Text(), nullable=True),
        sa.Column("report_days", sa.Integer(), nullable=True),
        sa.Column("photo_file_id", sa.Uuid(), nullable=True),
        sa.Column("step_department_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("step_title_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("employee_id"), "="),
            (sa.text("tstzrange(overtime_start, overtime_end)"), "&&"),
            where=sa.text("type = 'overtime' AND status IN ('pending', 'approved')"),
            using="gist",
            name="ex_requests_no_overtime_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["cover_employee_id"], ["employees.id"], name=op.f("fk_requests_cover_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_requests_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_requests_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["photo_file_id"], ["files.id"], name=op.f("fk_requests_photo_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
    )
    op.create_index(
        op.f("ix_requests_company_id_status_updated_at_id"),
        "requests",
        ["company_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_company_id_type_start_date"),
        "requests",
        ["company_id", "type", "start_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_company_id_updated_at_id"),
        "requests",
        ["company_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_created_by_updated_at_id"),
        "requests",
        ["created_by", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_employee_id_updated_at_id"),
        "requests",
        ["employee_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_requests_photo_file_id"), "requests", ["photo_file_id"], unique=False)
    op.create_table(
        "absence_dates",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("state", sa.String(40), nullable=False),
        sa.Column("half_day", sa.String(40), nullable=True),
        sa.Column("fraction", sa.Numeric(precision=2, scale=1), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_absence_dates_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_absence_dates_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_absence_dates_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "date", name=op.f("pk_absence_dates")),
    )
    op.create_index(
        op.f("ix_absence_dates_company_id_date"),
        "absence_dates",
        ["company_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_absence_dates_employee_id_date"),
        "absence_dates",
        ["employee_id", "date"],
        unique=False,
    )
    op.create_table(
        "request_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("step_index", sa.Integer(), nullable=False),
        sa.Column("action", sa.String(40), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["employees.id"], name=op.f("fk_request_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_request_events_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_request_events_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_events")),
        sa.UniqueConstraint(
            "request_id",
            "step_index",
            "action",
            name=op.f("uq_request_events_request_id_step_index_action"),
        ),
    )
    op.create_index("ix_employees_approver_role", "employees", ["company_id", "role"], unique=False)
