import pytest


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/employees/{employee_id}/iban", 200),
        ("/exports/payroll.csv?month=2027-03&table=summary", 200),
        ("/tasks/{employee_id}", 404),
    ],
    ids=["json", "download", "error"],
)
async def test_response_must_not_be_stored(manager, employee, path, expected_status):
    response = await manager.get(path.format(employee_id=employee.id))

    assert (response.status_code, response.headers["Cache-Control"]) == (
        expected_status,
        "no-store",
    )
