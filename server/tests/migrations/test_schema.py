from alembic import command

from tooling.databases import build_alembic_config


def test_migrations_match_the_models(settings):
    """`check` raises when autogenerate finds a difference."""
    assert command.check(build_alembic_config(settings.database_url)) is None
