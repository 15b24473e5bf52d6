"""Add the indexes for searches, counts and jobs, and each asset's copy of its holder's name"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

FILL_HOLDER_NAMES = """
UPDATE assets SET folded_holder_name = employees.folded_name
FROM employees WHERE employees.id = assets.employee_id
"""
# With the default of 100 samples, a rare word that is in one of them passes for 1% of the rows,
# and PostgreSQL reads the assets in order instead of using the trigram index.
RAISE_STATISTICS_TARGETS = """
ALTER TABLE assets
    ALTER COLUMN folded_text SET STATISTICS 1000,
    ALTER COLUMN folded_holder_name SET STATISTICS 1000
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.add_column("assets", sa.Column("folded_holder_name", sa.Text()))
    op.execute(FILL_HOLDER_NAMES)
    op.alter_column("assets", "folded_holder_name", nullable=False)
    op.execute(RAISE_STATISTICS_TARGETS)
    op.create_index(
        "ix_assets_search",
        "assets",
        ["folded_text", "folded_holder_name"],
        postgresql_using="gin",
        postgresql_ops={"folded_text": "gin_trgm_ops", "folded_holder_name": "gin_trgm_ops"},
    )
    op.create_index("ix_auth_sessions_expires_at", "auth_sessions", ["expires_at"])
    op.create_index(
        "ix_employees_company_id_department_id_id",
        "employees",
        ["company_id", "department_id", "id"],
    )
    op.create_index(
        "ix_employees_company_id_status_folded_name_id",
        "employees",
        ["company_id", "status", "folded_name", "id"],
    )
    op.create_index(
        "ix_employees_search",
        "employees",
        ["folded_name"],
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    )
    op.drop_index("ix_requests_absence_last_date", "requests")
    op.create_index(
        "ix_requests_absence_dates",
        "requests",
        [
            "company_id",
            "status",
            sa.literal_column("coalesce(end_date, start_date + (report_days - 1))"),
            "start_date",
        ],
    )
    op.create_index(
        "ix_shifts_awaiting_clock_out",
        "shifts",
        ["planned_end"],
        postgresql_where=sa.text("status = 'active'"),
    )
