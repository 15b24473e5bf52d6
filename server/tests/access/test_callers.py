"""Sends every case as every caller."""

import pytest

from tests.access.callers import SETUP_TOKEN, Caller
from tests.access.case import get_case_name
from tests.access.operations import CASES
from tests.access.visibility import list_leaked_names
from tests.factories.company import get_refusal

SUCCESS = "success"
INVALID_TOKEN = (401, "invalid_token")
EXITED = (403, "employee_exited")
NOT_FOUND = (404, "not_found")
REFUSALS_BY_STATUS = {403: (403, "forbidden"), 404: NOT_FOUND}


def get_expected_outcome(case, caller):
    if caller in case.allowed_callers:
        return SUCCESS
    if caller in (Caller.ANONYMOUS, Caller.SETUP_TOKEN) or case.allowed_callers == SETUP_TOKEN:
        return INVALID_TOKEN
    if caller is Caller.EXITED_EMPLOYEE:
        return EXITED
    if caller is Caller.FOREIGN_MANAGER:
        # Without an id, the request acts on the manager's own company.
        return NOT_FOUND if case.list_references() else SUCCESS
    return REFUSALS_BY_STATUS[case.refusal_status]


@pytest.fixture
def check_callers(sample_company, send_isolated):
    """Returns each caller's outcome, and the names of the values leaked to them."""

    async def send_as_every_caller(case, request):
        results = {}
        for caller in Caller:
            response = await send_isolated(case, request, caller)
            outcome = SUCCESS if response.is_success else get_refusal(response)
            results[caller] = outcome, list_leaked_names(sample_company, caller, request, response)
        return results

    return send_as_every_caller


@pytest.mark.parametrize("case", CASES, ids=get_case_name)
async def test_each_caller_gets_only_what_they_may_see(sample_company, check_callers, case):
    results = await check_callers(case, case.build_request(sample_company.values))

    assert results == {caller: (get_expected_outcome(case, caller), []) for caller in Caller}


@pytest.mark.parametrize("case", [case for case in CASES if case.filters], ids=get_case_name)
async def test_filters_do_not_widen_a_list(sample_company, check_callers, case):
    results = await check_callers(case, case.build_request(sample_company.values, is_filtered=True))

    assert results == {caller: (get_expected_outcome(case, caller), []) for caller in Caller}
