"""Add the indexes of reports"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        "ix_shifts_late",
        "shifts",
        ["company_id", "date"],
        postgresql_include=["employee_id"],
        postgresql_where=sa.text("late"),
    )
    op.create_index(
        "ix_absence_dates_report",
        "absence_dates",
        ["company_id", "date"],
        postgresql_include=["employee_id", "kind", "state", "fraction"],
    )
    op.create_index(
        "ix_requests_report",
        "requests",
        ["company_id", "type", "status", "start_date"],
        postgresql_include=["employee_id", "overtime_minutes"],
    )
