"""Checks a punch's proof against the shift's verification point."""

from datetime import datetime, timedelta
from math import asin, ceil, cos, radians, sin, sqrt

from shiftmark.points.models import VerificationPoint
from shiftmark.punches.errors import (
    MethodNotAllowedError,
    MockedLocationError,
    PoorAccuracyError,
    StaleLocationError,
    TooFarError,
    WrongBeaconError,
    WrongNfcTagError,
    WrongQrCodeError,
)
from shiftmark.punches.rules import MAX_CLOCK_SKEW
from shiftmark.punches.schemas import BluetoothProof, GpsProof, NfcProof, PunchCreate, QrProof

EARTH_RADIUS_M = 6_371_000
MAX_FIX_AGE = timedelta(seconds=60)


def compute_distance_m(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """The great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(lat_b - lat_a) / 2) ** 2
        + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def validate_fix_age(fixed_at: datetime, *, captured_at: datetime, punch_at: datetime) -> None:
    """The phone's clock measures the age; the punch's time bounds how wrong that clock can be."""
    age = max(captured_at - fixed_at, punch_at - fixed_at - MAX_CLOCK_SKEW)
    if age > MAX_FIX_AGE:
        raise StaleLocationError(age_seconds=round(age.total_seconds()))


def validate_distance(proof: GpsProof, point: VerificationPoint) -> None:
    if point.lat is None or point.lng is None or point.radius_m is None:
        raise MethodNotAllowedError(point_name=point.name, method=proof.method)
    distance_m = compute_distance_m(proof.lat, proof.lng, point.lat, point.lng)
    if distance_m <= point.radius_m:
        return
    accuracy_m = proof.accuracy_m or 0
    if accuracy_m > point.radius_m and distance_m - accuracy_m <= point.radius_m:
        raise PoorAccuracyError(accuracy_m=round(accuracy_m), radius_m=point.radius_m)
    raise TooFarError(distance_m=ceil(distance_m), point_name=point.name, radius_m=point.radius_m)


def validate_proof(body: PunchCreate, point: VerificationPoint, *, punch_at: datetime) -> None:
    proof = body.proof
    if proof.method not in point.methods:
        raise MethodNotAllowedError(point_name=point.name, method=proof.method)
    match proof:
        case GpsProof():
            if proof.is_mocked:
                raise MockedLocationError
            validate_fix_age(proof.fixed_at, captured_at=body.captured_at, punch_at=punch_at)
            validate_distance(proof, point)
        case QrProof() if proof.qr_code != point.qr_code:
            raise WrongQrCodeError(point_name=point.name)
        case NfcProof() if proof.nfc_tag_id != point.nfc_tag_id:
            raise WrongNfcTagError(point_name=point.name)
        case BluetoothProof() if proof.beacon_uuid != point.beacon_uuid:
            raise WrongBeaconError(point_name=point.name)
