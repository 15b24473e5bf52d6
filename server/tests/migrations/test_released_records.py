from pathlib import Path

import psycopg
import pytest
from alembic import command

from tooling.databases import build_alembic_config, create_temporary_database, migrate_database


@pytest.fixture(scope="module")
def upgraded_database():
    with create_temporary_database("upgrade", is_migrated=False) as database_url:
        command.upgrade(build_alembic_config(database_url), "0011")
        with psycopg.connect(database_url) as connection:
            connection.execute(Path(__file__).with_name("records_0011.sql").read_text())
        migrate_database(database_url)
        with psycopg.connect(database_url) as connection:
            yield connection


def test_only_a_covered_shift_gets_an_original_employee(upgraded_database):
    rows = upgraded_database.execute(
        "SELECT date::text, full_name FROM shifts"
        " LEFT JOIN employees ON employees.id = original_employee_id"
    )

    assert dict(rows.fetchall()) == {"2027-03-08": "Maya", "2027-03-09": None}


def test_only_imported_leave_counts_as_used(upgraded_database):
    rows = upgraded_database.execute("SELECT reason, counts_as_used FROM leave_adjustments")

    assert dict(rows.fetchall()) == {
        "Leave already used before the import": True,
        "Part year": False,
    }


def test_an_asset_gets_the_name_of_its_holder(upgraded_database):
    rows = upgraded_database.execute("SELECT item, folded_holder_name FROM assets")

    assert dict(rows.fetchall()) == {"Radio": "jonas"}


def test_a_compressed_file_is_stored_uncompressed_and_unchanged(upgraded_database):
    rows = upgraded_database.execute("SELECT pg_column_compression(content), content FROM files")

    assert rows.fetchall() == [(None, b"notice" * 10000)]
