"""Keeps the table of operations, and the sample data behind it, complete."""

from tests.access.callers import OWNER_AND_MANAGER
from tests.access.case import OPENAPI_DOCUMENT, OPERATIONS, list_leaves
from tests.access.operations import CASES
from tests.access.visibility import READERS_BY_NAME

# A beacon's UUID identifies no record.
NON_REFERENCE_FIELDS = {"beaconUuid"}


def collect_id_fields(schema, field_name=None):
    """Returns the names of the parameters and properties, at any depth, that hold a UUID."""
    if "$ref" in schema:
        schema = OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if schema.get("format") == "uuid":
        return {field_name}
    variants = [*schema.get("anyOf", []), *schema.get("oneOf", [])]
    if "items" in schema:
        variants.append(schema["items"])
    return set().union(
        *(collect_id_fields(variant, field_name) for variant in variants),
        *(collect_id_fields(child, name) for name, child in schema.get("properties", {}).items()),
    )


def test_table_lists_every_operation():
    assert {case.operation_id for case in CASES} == set(OPERATIONS)


def test_table_sets_every_id_field():
    id_fields = set()
    for operation_id, operation in OPERATIONS.items():
        contents = operation.get("requestBody", {}).get("content", {})
        for item in [*operation.get("parameters", []), *contents.values()]:
            names = collect_id_fields(item["schema"], item.get("name")) - NON_REFERENCE_FIELDS
            id_fields |= {(operation_id, name) for name in names}

    listed_fields = {
        (case.operation_id, key)
        for case in CASES
        for location, value in list_leaves([case.template, case.filters])
        for key in location
        if value is not None
    }

    assert id_fields - listed_fields == set()


async def test_every_guarded_value_reaches_someone(sample_company, send_isolated):
    """Otherwise the search for that value in other callers' responses would prove nothing."""
    responses = [
        await send_isolated(case, case.build_request(sample_company.values), caller)
        for case in CASES
        for caller in OWNER_AND_MANAGER
        if OPERATIONS[case.operation_id]["method"] == "get" and caller in case.allowed_callers
    ]

    text = "".join(response.text for response in responses)
    assert [name for name in READERS_BY_NAME if sample_company.values[name] not in text] == []
