"""Add patrols"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "patrol_routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "schedule", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("scheduled_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_patrol_routes_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_patrol_routes_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patrol_routes")),
    )
    op.create_index(
        op.f("ix_patrol_routes_company_id_name_id"),
        "patrol_routes",
        ["company_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "patrol_route_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("checkpoints", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_patrol_route_versions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id"], ["patrol_routes.id"], name=op.f("fk_patrol_route_versions_route_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patrol_route_versions")),
        sa.UniqueConstraint(
            "route_id", "version", name=op.f("uq_patrol_route_versions_route_id_version")
        ),
    )
    op.create_table(
        "scheduled_patrols",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_scheduled_patrols_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id"], ["patrol_routes.id"], name=op.f("fk_scheduled_patrols_route_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scheduled_patrols")),
        sa.UniqueConstraint(
            "route_id", "starts_at", name=op.f("uq_scheduled_patrols_route_id_starts_at")
        ),
    )
    op.create_index(
        op.f("ix_scheduled_patrols_company_id_status_starts_at_id"),
        "scheduled_patrols",
        ["company_id", "status", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_scheduled_patrols_pending",
        "scheduled_patrols",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "patrol_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_version", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checkpoint_count", sa.Integer(), nullable=False),
        sa.Column("scanned_count", sa.Integer(), nullable=False),
        sa.Column("visits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("track", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_patrol_runs_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["employees.id"], name=op.f("fk_patrol_runs_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["route_id", "route_version"],
            ["patrol_route_versions.route_id", "patrol_route_versions.version"],
            name=op.f("fk_patrol_runs_route_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patrol_runs")),
    )
    op.create_index(
        op.f("ix_patrol_runs_company_id_started_at_id"),
        "patrol_runs",
        ["company_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_patrol_runs_created_by_started_at_id"),
        "patrol_runs",
        ["created_by", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_patrol_runs_in_progress",
        "patrol_runs",
        ["synced_at"],
        unique=False,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_index(
        op.f("ix_patrol_runs_route_id_started_at_id"),
        "patrol_runs",
        ["route_id", "started_at", "id"],
        unique=False,
    )
