from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentActor, CurrentManager, CurrentSetupClaims
from shiftmark.auth.schemas import SignedIn
from shiftmark.clock import Now
from shiftmark.companies import service
from shiftmark.companies.schemas import CompanyCreate, CompanyDetail, CompanyPatch, Regions
from shiftmark.config import AppSettings
from shiftmark.database import Session

router = APIRouter(tags=["companies"])


@router.post("/companies", status_code=201)
async def create_company(
    body: CompanyCreate,
    claims: CurrentSetupClaims,
    session: Session,
    settings: AppSettings,
    now: Now,
) -> SignedIn:
    """Takes the setup token, and signs its holder in as the first manager."""
    return await service.create_company(
        session, claims=claims, body=body, settings=settings, now=now
    )


@router.get("/company")
async def get_company(actor: CurrentActor, session: Session) -> CompanyDetail:
    return await service.get_company(session, actor=actor)


@router.patch("/company")
async def update_company(
    body: CompanyPatch, actor: CurrentManager, session: Session, now: Now
) -> CompanyDetail:
    """The currency follows the country. Upcoming shifts keep their clock times in a new zone."""
    return await service.update_company(session, actor=actor, body=body, now=now)


@router.get("/regions")
async def get_regions() -> Regions:
    """The choices of Company Setup. It needs no token."""
    return service.get_regions()
