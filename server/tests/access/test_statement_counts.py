"""No list, and no Home, runs more SQL statements for more rows."""

from sqlalchemy import event

from tests.access.callers import REQUEST_PARTIES
from tests.access.operations import CASES
from tests.access.sample_company import create_employee_records, create_shared_records
from tests.factories.company import get_json
from tests.factories.employment import post_transfer
from tests.factories.requests import create_step, save_workflow
from tests.factories.time import TODAY

LIST_CASES = [
    case
    for case in CASES
    if case.operation_id.startswith("list_")
    or case.operation_id in ("get_home", "get_report", "get_schedule_week", "get_timesheet")
]


async def add_rows(company):
    """Adds records to the sample employee, and new employees with records of their own."""
    manager, values = company.factory.manager, company.values
    employee = await company.factory.sign_in(values["employee"])
    for index in (1, 2):
        shared = await create_shared_records(manager)
        await create_employee_records(company.clients, employee, shared, week_index=index)
        newcomer = await company.factory.create_employee(departmentId=shared["department"])
        await create_employee_records(company.clients, newcomer, values)
        get_json(await post_transfer(manager, employee, {"id": shared["department"]}, TODAY))
        get_json(await manager.put(f"/holidays/2027-08-0{index}", json={"name": "Works outing"}))
    steps = [await create_step(manager, name) for name in ("Site lead", "Director")]
    await save_workflow(manager, *steps, request_type="overtime")


async def measure_lists(company, connection):
    """Returns the statement counts by case and caller, and the responses by operation."""
    statements, statement_counts, bodies = [], {}, {}

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(connection.sync_connection, "before_cursor_execute", record_statement, named=True)
    for case in LIST_CASES:
        request = case.build_request(company.values)
        for caller in set(case.allowed_callers) & set(REQUEST_PARTIES):
            statements.clear()
            body = get_json(await case.send_request(company.clients[caller], request))
            statement_counts[f"{case.operation_id} {case.params} as {caller}"] = len(statements)
            bodies.setdefault(case.operation_id, {})[caller, str(case.params)] = body
    return statement_counts, bodies


async def test_statement_counts_do_not_grow_with_the_rows(sample_company, isolate_changes):
    async with isolate_changes() as connection:
        counts_before, bodies_before = await measure_lists(sample_company, connection)

        await add_rows(sample_company)

        counts_after, bodies_after = await measure_lists(sample_company, connection)

    assert counts_after == counts_before
    # The comparison says nothing about a response that gained no rows.
    assert [name for name, body in bodies_after.items() if body == bodies_before[name]] == []
