"""Schemathesis generates requests from the OpenAPI document. FUZZ_EXAMPLES lengthens the run."""

import os

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, given, reject, settings
from hypothesis import strategies as st

from tests.access.case import OPENAPI_DOCUMENT, get_case_name
from tests.access.operations import INPUT_CASES

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "8"))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def mix_values(random, valid, generated):
    """Keeps most valid values, real ids among them, so that the request reaches the rules."""
    if not (isinstance(valid, dict) and isinstance(generated, dict)):
        return generated
    names = random.sample(sorted(generated), k=min(len(generated), random.randint(1, 3)))
    return valid | {name: mix_values(random, valid.get(name), generated[name]) for name in names}


@pytest.mark.parametrize("case", INPUT_CASES, ids=get_case_name)
@given(data=st.data(), random=st.randoms())
# Each example rolls its changes back, so the examples can share the fixtures.
@settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
async def test_no_request_causes_a_server_error(sample_company, send_isolated, case, data, random):
    operation = SCHEMA.find_operation_by_id(case.operation_id)
    generated = data.draw(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))
    request = case.build_request(sample_company.values)
    generated_params = (generated.path_parameters or {}) | (generated.query or {})
    # A random id in the path would end every request at its 404.
    generated_params.pop("id", None)
    request["params"] |= {
        name: value for name, value in generated_params.items() if random.random() < 0.5
    }
    if request["body"] and isinstance(generated.body, dict):
        request["body"] = mix_values(random, request["body"], generated.body)

    try:
        response = await send_isolated(case, request)
    except httpx.InvalidURL:
        # httpx does not send a URL above 64 KB.
        reject()

    assert response.status_code < 500, response.text
