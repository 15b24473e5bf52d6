from fastapi import APIRouter, Request

from shiftmark.auth import codes, service, sessions
from shiftmark.auth.dependencies import CurrentActor, CurrentSetupClaims
from shiftmark.auth.schemas import (
    Account,
    CodeRequest,
    CodeVerification,
    CompanySelection,
    SignedIn,
    VerificationResult,
)
from shiftmark.clock import Now
from shiftmark.config import AppSettings
from shiftmark.database import Session

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def send_code(
    body: CodeRequest, request: Request, session: Session, settings: AppSettings, now: Now
) -> None:
    """Answers the same for every address, so that nobody can probe for addresses."""
    client_address = request.client.host if request.client else ""
    await codes.send_code(
        session, email=body.email, client_address=client_address, settings=settings, now=now
    )


@router.post("/verify")
async def verify_code(
    body: CodeVerification, session: Session, settings: AppSettings, now: Now
) -> VerificationResult:
    return await service.verify_code(session, body=body, settings=settings, now=now)


@router.post("/select-company")
async def select_company(
    body: CompanySelection,
    claims: CurrentSetupClaims,
    session: Session,
    settings: AppSettings,
    now: Now,
) -> SignedIn:
    """Takes the setup token."""
    return await service.select_company(
        session, claims=claims, company_id=body.company_id, settings=settings, now=now
    )


@router.get("/account")
async def get_account(actor: CurrentActor, session: Session) -> Account:
    return await sessions.get_account(session, employee_id=actor.employee_id)


@router.post("/sign-out", status_code=204)
async def sign_out(actor: CurrentActor, session: Session) -> None:
    await sessions.revoke_auth_session(session, actor=actor)
