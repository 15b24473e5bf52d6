"""The values that prove presence at a point or a checkpoint."""

import re
import secrets
from hashlib import sha256
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from shiftmark.schemas import SINGLE_LINE_PATTERN


def normalize_tag_id(tag_id: str) -> str:
    normalized = re.sub(r"[\s:-]", "", tag_id).upper()
    if not re.fullmatch(r"([0-9A-F]{2}){4,10}", normalized):
        raise ValueError("tag_id must be 4 to 10 bytes in hexadecimal")
    return normalized


TagId = Annotated[str, StringConstraints(max_length=64), AfterValidator(normalize_tag_id)]
QrCode = Annotated[
    str, StringConstraints(min_length=1, max_length=500, pattern=SINGLE_LINE_PATTERN)
]


def generate_qr_code() -> str:
    return secrets.token_urlsafe(24)


def compute_digest(value: str | UUID | None) -> str | None:
    """Employees receive this SHA-256 digest in place of the value, to check a scan offline."""
    return None if value is None else sha256(str(value).encode()).hexdigest()
