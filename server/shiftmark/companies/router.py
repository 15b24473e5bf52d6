from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentActor, CurrentSetupClaims
from shiftmark.auth.schemas import SignedIn
from shiftmark.clock import Now
from shiftmark.companies import service
from shiftmark.companies.schemas import CompanyCreate, CompanyDetail, Regions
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


@router.get("/regions")
async def get_regions() -> Regions:
    """The choices of Company Setup. It needs no token."""
    return service.get_regions()
