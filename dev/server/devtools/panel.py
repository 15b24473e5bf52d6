"""The endpoints of the dev panel. They reveal sign-in codes, so they listen on loopback only."""

import re
from datetime import datetime

from fastapi import APIRouter, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.trustedhost import TrustedHostMiddleware

from demo.people import PEOPLE
from devtools.late_shift import plan_late_shift
from devtools.mailbox import Mail, Mailbox
from devtools.patrol_windows import close_patrol_windows
from devtools.signals import Signal, list_checkpoint_signals, list_point_signals
from shiftmark.auth.dependencies import CurrentActor
from shiftmark.clock import Now
from shiftmark.config import Settings
from shiftmark.database import Session, create_database_engine, create_session_factory
from shiftmark.employees.models import Role
from shiftmark.error_handlers import add_error_handlers
from shiftmark.schemas import ResponseModel

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
CODE_PATTERN = re.compile(r"^\d{6}\b")

router = APIRouter()


class Login(ResponseModel):
    email: str
    full_name: str
    role: Role
    description: str


class MailedCode(ResponseModel):
    email: str
    code: str
    received_at: datetime


@router.get("/logins")
async def list_logins() -> list[Login]:
    return [Login.model_validate(person) for person in PEOPLE if person.description]


@router.get("/mail")
async def list_mail(request: Request, email: str | None = None) -> list[Mail]:
    mailbox: Mailbox = request.app.state.mailbox
    return mailbox.list_messages(email)


@router.get("/codes")
async def list_codes(request: Request, email: str | None = None) -> list[MailedCode]:
    return [
        MailedCode(email=mail.email, code=match[0], received_at=mail.received_at)
        for mail in await list_mail(request, email)
        if (match := CODE_PATTERN.match(mail.subject))
    ]


@router.get("/signals")
async def list_signals(actor: CurrentActor, session: Session) -> list[Signal]:
    points = await list_point_signals(session, company_id=actor.company_id)
    return points + await list_checkpoint_signals(session, company_id=actor.company_id)


@router.post("/late-shift", status_code=204)
async def create_late_shift(actor: CurrentActor, session: Session, now: Now) -> None:
    await plan_late_shift(session, actor=actor, now=now)


@router.post("/close-patrol-windows", status_code=204)
async def end_patrol_windows(actor: CurrentActor, session: Session, now: Now) -> None:
    await close_patrol_windows(session, company_id=actor.company_id, now=now)


def create_panel_app(settings: Settings, mailbox: Mailbox) -> FastAPI:
    app = FastAPI(openapi_url=None)
    engine = create_database_engine(settings.database_url, pool_size=2)
    app.state.session_factory = create_session_factory(engine)
    app.state.settings = settings
    app.state.mailbox = mailbox
    app.include_router(router)
    add_error_handlers(app)
    # The host check stops a web page from reading codes through DNS rebinding.
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=["localhost", "127.0.0.1"])
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
