from datetime import datetime, timedelta
from functools import cache
from typing import Any, Literal
from uuid import UUID

import jwt
from pydantic import BaseModel, SecretStr

from shiftmark.config import Settings
from shiftmark.errors import InvalidTokenError

ALGORITHM = "HS256"
SETUP_TOKEN_LIFETIME = timedelta(minutes=30)

Audience = Literal["session", "setup"]


class SetupClaims(BaseModel):
    """What a verified address may do before it has a session."""

    email: str
    employee_ids: list[UUID]
    can_create_company: bool


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def _encode_token(
    claims: dict[str, Any], audience: Audience, expires_at: datetime, settings: Settings
) -> str:
    payload = {**claims, "aud": audience, "exp": expires_at}
    return jwt.encode(payload, _load_key(settings.jwt_secret), ALGORITHM)


def _decode_token(token: str, audience: Audience, settings: Settings) -> dict[str, Any]:
    key = _load_key(settings.jwt_secret)
    try:
        return jwt.decode(token, key, algorithms=[ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error


def encode_session_token(auth_session_id: UUID, *, expires_at: datetime, settings: Settings) -> str:
    return _encode_token({"jti": str(auth_session_id)}, "session", expires_at, settings)


def decode_session_token(token: str, *, settings: Settings) -> UUID:
    """Returns the id of the token's `AuthSession`."""
    return UUID(_decode_token(token, "session", settings)["jti"])


def encode_setup_token(claims: SetupClaims, *, settings: Settings, now: datetime) -> str:
    expires_at = now + SETUP_TOKEN_LIFETIME
    return _encode_token(claims.model_dump(mode="json"), "setup", expires_at, settings)


def decode_setup_token(token: str, *, settings: Settings) -> SetupClaims:
    return SetupClaims.model_validate(_decode_token(token, "setup", settings))
