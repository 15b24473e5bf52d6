from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shiftmark.points.identifiers import QrCode, TagId
from shiftmark.points.models import VerificationMethod
from shiftmark.punches.models import PunchKind
from shiftmark.schemas import (
    CapturedInstant,
    Instant,
    Latitude,
    Longitude,
    RequestModel,
    ResponseModel,
)


class GpsProof(RequestModel):
    method: Literal[VerificationMethod.GPS]
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0, le=40_000_000)] | None
    is_mocked: bool
    fixed_at: CapturedInstant


class QrProof(RequestModel):
    method: Literal[VerificationMethod.QR]
    qr_code: QrCode


class NfcProof(RequestModel):
    method: Literal[VerificationMethod.NFC]
    nfc_tag_id: TagId


class BluetoothProof(RequestModel):
    method: Literal[VerificationMethod.BLUETOOTH]
    beacon_uuid: UUID


Proof = Annotated[GpsProof | QrProof | NfcProof | BluetoothProof, Field(discriminator="method")]


class PunchCreate(RequestModel):
    id: UUID
    shift_id: UUID
    kind: PunchKind
    proof: Proof
    captured_at: CapturedInstant = Field(description="The phone's time at the verification.")
    is_queued: bool = Field(
        default=False,
        description="A queued punch counts at capturedAt; a live one at the server's time.",
    )


class PunchSummary(ResponseModel):
    id: UUID
    kind: PunchKind
    at: Instant
    received_at: Instant
    recorded_offline: bool
    method: VerificationMethod
    lat: float | None
    lng: float | None
