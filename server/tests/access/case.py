"""A valid request to one operation, and the means to vary and send it."""

import copy
import json
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from shiftmark.openapi import build_openapi_document
from tests.factories.company import generate_id

OPENAPI_DOCUMENT = build_openapi_document()
OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, **operation}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
NEW_ID = "$new_id"


def list_leaves(value, location=()):
    """Returns the location, as a tuple of keys and indexes, and the value of every scalar."""
    if not isinstance(value, dict | list):
        return [(location, value)]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [leaf for key, item in items for leaf in list_leaves(item, (*location, key))]


def replace_leaf(request, location, value):
    result = parent = copy.deepcopy(request)
    for key in location[:-1]:
        parent = parent[key]
    parent[location[-1]] = value
    return result


@dataclass(frozen=True)
class Case:
    """A string such as `$shift` stands for the sample company's value of that name."""

    operation_id: str
    allowed_callers: tuple
    # In the path or the query.
    params: dict = field(default_factory=dict)
    body: dict | None = None
    # With a file, the body is a form.
    file: bytes | None = None
    # Query parameters that narrow a list. An id that the caller may not see matches no row.
    filters: dict = field(default_factory=dict)
    # What the other members of staff get.
    refusal_status: int = 403

    @property
    def template(self):
        return {"params": self.params, "body": self.body}

    def list_references(self):
        """Returns the location and the name of each value that the sample company provides."""
        return [
            (location, value[1:])
            for location, value in list_leaves(self.template)
            if isinstance(value, str) and value.startswith("$") and value != NEW_ID
        ]

    def build_request(self, values, *, is_filtered=False, new_id=None):
        request = self.template | {"params": self.params | (self.filters if is_filtered else {})}
        values = values | {NEW_ID[1:]: new_id or generate_id()}
        for location, value in list_leaves(request):
            if isinstance(value, str) and value.startswith("$"):
                request = replace_leaf(request, location, values[value[1:]])
        return request

    async def send_request(self, client, request):
        """Encodes by hand, because httpx refuses the lone surrogates and NaN that tests send."""
        operation = OPERATIONS[self.operation_id]
        url, query = operation["path"], {}
        for name, value in request["params"].items():
            if f"{{{name}}}" in url:
                url = url.replace(f"{{{name}}}", quote(str(value), "", errors="surrogatepass"))
            else:
                query[name] = value
        url += "?" + urlencode(query, errors="surrogatepass")

        if self.file is not None:
            form = {
                name: str(value).encode(errors="surrogatepass")
                for name, value in (request["body"] or {}).items()
            }
            return await client.post(url, data=form, files={"file": ("upload", self.file)})
        return await client.request(
            operation["method"],
            url,
            content=None if request["body"] is None else json.dumps(request["body"]),
            headers={"Content-Type": "application/json"},
        )


def get_case_name(case):
    return case.operation_id
