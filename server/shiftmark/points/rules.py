from pydantic.alias_generators import to_camel

from shiftmark.points.errors import MethodIncompleteError
from shiftmark.points.identifiers import compute_digest
from shiftmark.points.models import VerificationMethod, VerificationPoint
from shiftmark.points.schemas import PointCheck

REQUIRED_FIELDS: dict[str, tuple[str, ...]] = {
    VerificationMethod.GPS: ("lat", "lng", "radius_m"),
    VerificationMethod.QR: ("qr_code",),
    VerificationMethod.NFC: ("nfc_tag_id",),
    VerificationMethod.BLUETOOTH: ("beacon_uuid",),
}


def validate_methods_complete(point: VerificationPoint) -> None:
    for method in point.methods:
        for field in REQUIRED_FIELDS[method]:
            if getattr(point, field) is None:
                raise MethodIncompleteError(method=method, field=to_camel(field))


def build_point_check(point: VerificationPoint) -> PointCheck:
    return PointCheck(
        id=point.id,
        name=point.name,
        methods=point.methods,
        lat=point.lat,
        lng=point.lng,
        radius_m=point.radius_m,
        qr_code_digest=compute_digest(point.qr_code),
        nfc_tag_digest=compute_digest(point.nfc_tag_id),
        beacon_digest=compute_digest(point.beacon_uuid),
    )
