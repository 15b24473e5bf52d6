from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shiftmark.auth.actor import Actor
from shiftmark.auth.sessions import authenticate_token
from shiftmark.auth.tokens import SetupClaims, decode_setup_token
from shiftmark.clock import Now
from shiftmark.config import AppSettings
from shiftmark.database import Session
from shiftmark.errors import ForbiddenError, InvalidTokenError
from shiftmark.schemas import response_time_zone

UTC_OFFSET_HEADER = "Company-Utc-Offset-Minutes"

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_actor(
    credentials: Credentials, session: Session, settings: AppSettings, now: Now, response: Response
) -> Actor:
    if credentials is None:
        raise InvalidTokenError
    actor = await authenticate_token(
        session, token=credentials.credentials, settings=settings, now=now
    )
    response_time_zone.set(actor.time_zone)
    utc_offset = now.astimezone(actor.time_zone).utcoffset() or timedelta()
    response.headers[UTC_OFFSET_HEADER] = str(utc_offset // timedelta(minutes=1))
    return actor


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def get_manager(actor: CurrentActor) -> Actor:
    if not actor.is_manager:
        raise ForbiddenError
    return actor


CurrentManager = Annotated[Actor, Depends(get_manager)]


async def get_setup_claims(credentials: Credentials, settings: AppSettings) -> SetupClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_setup_token(credentials.credentials, settings=settings)


CurrentSetupClaims = Annotated[SetupClaims, Depends(get_setup_claims)]
