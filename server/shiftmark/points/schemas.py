from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shiftmark.points.identifiers import QrCode, TagId, generate_qr_code
from shiftmark.points.models import VerificationMethod
from shiftmark.schemas import UNSET, Latitude, Longitude, Name, RequestModel, ResponseModel

Methods = Annotated[
    list[VerificationMethod],
    Field(min_length=1, max_length=len(VerificationMethod)),
    AfterValidator(lambda methods: list(dict.fromkeys(methods))),
]


class OptionalPointFields(RequestModel):
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_m: Annotated[int, Field(ge=10, le=10_000)] | None = None
    nfc_tag_id: TagId | None = None
    beacon_uuid: UUID | None = None


class PointCreate(OptionalPointFields):
    id: UUID
    name: Name
    methods: Methods
    qr_code: QrCode = Field(default_factory=generate_qr_code)


class PointPatch(OptionalPointFields):
    name: Name = UNSET
    methods: Methods = UNSET
    qr_code: QrCode = UNSET


class PublicPointFields(ResponseModel):
    id: UUID
    name: str
    methods: list[VerificationMethod]
    lat: float | None
    lng: float | None
    radius_m: int | None


class PointDetail(PublicPointFields):
    """For managers only."""

    qr_code: str
    nfc_tag_id: str | None
    beacon_uuid: UUID | None


class PointCheck(PublicPointFields):
    """What the app needs to verify a punch offline, with SHA-256 digests in place of secrets."""

    qr_code_digest: str | None
    nfc_tag_digest: str | None
    beacon_digest: str | None
