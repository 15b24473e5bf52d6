"""Creates the development database if it is missing, migrates and seeds it, and prints its URL."""

import asyncio
import sys
from datetime import UTC, datetime

import psycopg
from sqlalchemy import make_url

from demo.seed import seed_database
from tooling.databases import execute_on_server, get_database_url, migrate_database


def require_postgres() -> None:
    try:
        psycopg.connect(get_database_url("postgres"), connect_timeout=10).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to one that you can use ({reason}).")


def create_missing_database(database_name: str) -> None:
    with psycopg.connect(get_database_url("postgres")) as connection:
        result = connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        if result.rowcount:
            return
    try:
        execute_on_server("CREATE DATABASE {}", database_name)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(f"Create the database {database_name}, or grant CREATEDB to DATABASE_URL's role.")


if __name__ == "__main__":
    require_postgres()
    database_url = get_database_url()
    database_name = make_url(database_url).database or sys.exit("Name a database in DATABASE_URL.")
    create_missing_database(database_name)
    migrate_database(database_url)
    asyncio.run(seed_database(database_url, now=datetime.now(UTC)))
    print(database_url)
