"""A permitted caller sends ids that belong to someone else."""

import pytest

from tests.access.case import NEW_ID, get_case_name, replace_leaf
from tests.access.operations import CASES
from tests.factories.company import generate_id, get_refusal

# These are proofs, not ids.
PROOF_NAMES = {"code", "qr_code", "checkpoint_tag_id"}
REFERENCES = [
    pytest.param(case, location, name, id=f"{case.operation_id}-{name}")
    for case in CASES
    for location, name in case.list_references()
    if name not in PROOF_NAMES
]
CREATE_CASES = [case for case in CASES if case.body and case.body.get("id") == NEW_ID]
SHARED_CREATE_CASES = [case for case in CREATE_CASES if len(case.allowed_callers) > 1]


@pytest.mark.parametrize(("case", "location", "name"), REFERENCES)
async def test_one_id_of_another_company_refuses_the_request(
    sample_company, foreign_company, send_isolated, case, location, name
):
    request = case.build_request(sample_company.values)

    response = await send_isolated(
        case, replace_leaf(request, location, foreign_company.values[name])
    )

    # A correction request's id is only compared with the shift's pending one.
    is_compared = name == "correction_request"
    expected = (409, "correction_request_changed") if is_compared else (404, "not_found")
    assert get_refusal(response) == expected


async def create_with_id(case, company, caller, record_id):
    request = case.build_request(company.values, new_id=record_id)
    return await case.send_request(company.clients[caller], request)


@pytest.mark.parametrize("case", CREATE_CASES, ids=get_case_name)
async def test_create_cannot_reuse_an_id_of_another_company(
    sample_company, foreign_company, isolate_changes, case
):
    caller, record_id = case.allowed_callers[0], generate_id()
    async with isolate_changes():
        (await create_with_id(case, foreign_company, caller, record_id)).raise_for_status()

        response = await create_with_id(case, sample_company, caller, record_id)

    assert get_refusal(response) == (409, "id_conflict")


@pytest.mark.parametrize("case", SHARED_CREATE_CASES, ids=get_case_name)
async def test_create_cannot_reuse_an_id_of_a_colleague(sample_company, isolate_changes, case):
    (author, *_, colleague), record_id = case.allowed_callers, generate_id()
    async with isolate_changes():
        (await create_with_id(case, sample_company, author, record_id)).raise_for_status()

        response = await create_with_id(case, sample_company, colleague, record_id)

    assert get_refusal(response) == (409, "id_conflict")
