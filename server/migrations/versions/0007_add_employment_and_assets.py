"""Add employment history, assets and the IBAN"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column("folded_text", sa.Text(), nullable=False),
        sa.Column("given_at", sa.Date(), nullable=False),
        sa.Column("returned_at", sa.Date(), nullable=True),
        sa.CheckConstraint("returned_at >= given_at", name=op.f("ck_assets_returned_after_given")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_assets_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_assets_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_assets_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
    )
    op.create_index(
        op.f("ix_assets_company_id_given_at_id"), "assets", ["company_id", "given_at", "id"]
    )
    op.create_index(
        op.f("ix_assets_employee_id_given_at_id"), "assets", ["employee_id", "given_at", "id"]
    )
    op.create_table(
        "employment_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("title_id", sa.Uuid(), nullable=True),
        sa.Column("previous_department_id", sa.Uuid(), nullable=True),
        sa.Column("previous_title_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_employment_entries_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_employment_entries_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_employment_entries_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_employment_entries_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["previous_department_id"],
            ["departments.id"],
            name=op.f("fk_employment_entries_previous_department_id"),
        ),
        sa.ForeignKeyConstraint(
            ["previous_title_id"],
            ["titles.id"],
            name=op.f("fk_employment_entries_previous_title_id"),
        ),
        sa.ForeignKeyConstraint(
            ["title_id"], ["titles.id"], name=op.f("fk_employment_entries_title_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employment_entries")),
    )
    op.create_index(
        op.f("ix_employment_entries_company_id_kind"), "employment_entries", ["company_id", "kind"]
    )
    op.create_index(
        op.f("ix_employment_entries_department_id"), "employment_entries", ["department_id"]
    )
    op.create_index(
        op.f("ix_employment_entries_employee_id_effective_date_sequence"),
        "employment_entries",
        ["employee_id", "effective_date", "sequence"],
    )
    op.create_index(op.f("ix_employment_entries_title_id"), "employment_entries", ["title_id"])
    op.create_index(
        "uq_employment_entries_one_pending",
        "employment_entries",
        ["employee_id", "kind"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.add_column("employees", sa.Column("iban", sa.Text(), nullable=True))
