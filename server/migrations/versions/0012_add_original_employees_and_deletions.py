"""Add the original employee of a covered shift, used-leave adjustments and deleted ids"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

# For a shift that passed through several covers, the earliest approval names its employee.
FILL_ORIGINAL_EMPLOYEES = """
UPDATE shifts SET original_employee_id = covered.employee_id
FROM (
    SELECT DISTINCT ON (shift_id) shift_id, employee_id
    FROM requests, unnest(covered_shift_ids) AS shift_id
    WHERE status = 'approved'
    ORDER BY shift_id, updated_at
) AS covered
WHERE shifts.id = covered.shift_id AND shifts.employee_id <> covered.employee_id
"""
MARK_IMPORTED_ADJUSTMENTS = """
UPDATE leave_adjustments SET counts_as_used = true
WHERE reason = 'Leave already used before the import' AND days < 0
"""


def upgrade() -> None:
    op.create_table(
        "deleted_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_deleted_records_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_records")),
    )
    op.add_column("shifts", sa.Column("original_employee_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_shifts_original_employee_id"),
        "shifts",
        "employees",
        ["original_employee_id"],
        ["id"],
    )
    op.execute(FILL_ORIGINAL_EMPLOYEES)
    op.add_column(
        "leave_adjustments",
        sa.Column("counts_as_used", sa.Boolean(), server_default="false", nullable=False),
    )
    op.execute(MARK_IMPORTED_ADJUSTMENTS)
