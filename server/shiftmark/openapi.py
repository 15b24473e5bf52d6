"""Prints the OpenAPI document. It needs no settings and no database."""

import json
from typing import Any

from fastapi import FastAPI

from shiftmark.api import api_router
from shiftmark.live.schemas import LiveAuthentication, LiveMessage


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Shiftmark", version="0.1.0")
    app.include_router(api_router)
    document = app.openapi()

    # OpenAPI has no WebSocket operations, so the messages are added as bare schemas.
    schemas = document["components"]["schemas"]
    for model in (LiveAuthentication, LiveMessage):
        schema = model.model_json_schema(
            mode="serialization", ref_template="#/components/schemas/{model}"
        )
        schemas.update(schema.pop("$defs", {}))
        schemas[model.__name__] = schema
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
