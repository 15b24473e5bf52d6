"""Add the index from which the manager's Home reads the latest punches"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    latest_punch_first = "greatest(clock_in_at, break_started_at, clock_out_at) DESC NULLS LAST"
    op.create_index(
        "ix_shifts_latest_punch",
        "shifts",
        ["company_id", "date", sa.literal_column(latest_punch_first), "planned_start", "id"],
    )
