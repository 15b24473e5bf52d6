"""Prints the OpenAPI document. It needs no settings and no database."""

import json
from typing import Any

from fastapi import FastAPI

from shiftmark.api import api_router
from shiftmark.live.schemas import LiveAuthentication, LiveMessage
from shiftmark.notifications.schemas import PushMessage, PushRegistration


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Shiftmark", version="0.2.0")
    app.include_router(api_router)
    document = app.openapi()

    # OpenAPI has no WebSocket operations, so the messages are added as bare schemas.
    schemas = document["components"]["schemas"]
    for model in (LiveAuthentication, LiveMessage, PushRegistration, PushMessage):
        schema = model.model_json_schema(
            mode="serialization", ref_template="#/components/schemas/{model}"
        )
        for name, definition in schema.pop("$defs", {}).items():
            schemas.setdefault(name, definition)
        schemas[model.__name__] = schema
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
