"""Add the indexes that keep lists and Home fast in large companies"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_assets_returned",
        "assets",
        ["company_id", "given_at", "id"],
        postgresql_where=sa.text("returned_at IS NOT NULL"),
    )
    op.drop_index("ix_employees_department_id", "employees")
    op.create_index(
        "ix_employees_department_id_title_id_status",
        "employees",
        ["department_id", "title_id", "status"],
    )
    op.create_index(
        "ix_patrol_runs_company_id_status_started_at_id",
        "patrol_runs",
        ["company_id", "status", "started_at", "id"],
    )
    op.create_index(
        "ix_requests_absence_last_date",
        "requests",
        ["company_id", sa.literal_column("coalesce(end_date, start_date + (report_days - 1))")],
    )
    op.create_index(
        "ix_requests_company_id_type_updated_at_id",
        "requests",
        ["company_id", "type", "updated_at", "id"],
    )
    op.create_index(
        "ix_requests_employee_id_type_start_date", "requests", ["employee_id", "type", "start_date"]
    )
    op.create_index(
        "ix_shifts_needs_cover",
        "shifts",
        ["company_id", "date"],
        postgresql_where=sa.text("needs_cover"),
    )
    op.create_index(
        "ix_shifts_not_completed",
        "shifts",
        ["company_id", "status", "date", "planned_start", "id"],
        postgresql_where=sa.text("status <> 'completed'"),
    )
    op.drop_index("ix_shifts_point_id", "shifts")
    op.create_index("ix_shifts_point_id_date", "shifts", ["point_id", "date"])
    op.create_index("ix_tasks_company_id_due_at_id", "tasks", ["company_id", "due_at", "id"])
