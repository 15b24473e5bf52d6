from datetime import date
from typing import Any, cast
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression

from shiftmark.employment.departments import join_department_on_date
from shiftmark.reports.facts import COMPANY_ID


def join_department(
    statement: Select[*tuple[Any, ...]], record_date: SQLColumnExpression[date]
) -> tuple[Select[*tuple[Any, ...]], ColumnElement[UUID | None]]:
    """`join_department_on_date` for a statement that binds its company when it is executed."""
    return join_department_on_date(statement, record_date, company_id=cast(UUID, COMPANY_ID))
