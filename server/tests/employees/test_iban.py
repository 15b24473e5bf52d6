import pytest

from shiftmark.employees.errors import InvalidIbanError
from shiftmark.employees.iban import normalize_iban
from tests.factories.company import get_json, get_refusal
from tests.factories.notifications import list_queued_emails

IBAN = "DE89370400440532013000"


async def put_iban(user, owner, iban):
    return await user.put(f"/employees/{owner.id}/iban", json={"iban": iban})


async def get_iban(user, owner):
    return (await user.get_record(f"/employees/{owner.id}/iban"))["iban"]


@pytest.fixture
async def owner(employee):
    get_json(await put_iban(employee, employee, IBAN))
    return employee


def test_spaces_and_lower_case_are_accepted():
    assert normalize_iban("de89 3704 0044 0532 0130 00") == IBAN


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("DE89370400440532013001", id="checksum"),
        pytest.param("DE5137040044053201300", id="length-for-country"),
        pytest.param("ZZ89370400440532013000", id="country"),
        pytest.param("", id="empty"),
    ],
)
def test_invalid_iban_is_refused(text):
    with pytest.raises(InvalidIbanError):
        normalize_iban(text)


async def test_refused_iban_keeps_the_stored_one(owner):
    response = await put_iban(owner, owner, "DE89370400440532013001")

    assert get_refusal(response) == (422, "invalid_iban")
    assert await get_iban(owner, owner) == IBAN


async def test_null_removes_the_iban(owner):
    await put_iban(owner, owner, None)

    assert await get_iban(owner, owner) is None


async def test_manager_reads_the_iban(manager, owner):
    assert await get_iban(manager, owner) == IBAN


async def test_lists_and_records_omit_the_iban(manager, owner):
    paths = ["/employees", "/colleagues", f"/employees/{owner.id}"]

    assert [path for path in paths if IBAN in (await manager.get(path)).text] == []


async def test_change_is_mailed_once_with_only_the_last_digits(owner, session_factory):
    await put_iban(owner, owner, IBAN.lower())

    [email] = await list_queued_emails(session_factory, owner)

    assert email.body.startswith("Your IBAN was changed to one that ends in 3000.")
