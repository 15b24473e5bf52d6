from shiftmark.errors import ConflictError, RuleError


class MethodNotAllowedError(RuleError):
    code = "method_not_allowed"
    template = "point_name={point_name} does not allow method={method}"


class WrongQrCodeError(RuleError):
    code = "wrong_qr_code"
    template = "qr_code does not match point_name={point_name}"


class WrongNfcTagError(RuleError):
    code = "wrong_nfc_tag"
    template = "nfc_tag_id does not match point_name={point_name}"


class WrongBeaconError(RuleError):
    code = "wrong_beacon"
    template = "beacon_uuid does not match point_name={point_name}"


class TooFarError(RuleError):
    code = "too_far"
    template = "distance_m={distance_m} from point_name={point_name} exceeds radius_m={radius_m}"


class PoorAccuracyError(RuleError):
    code = "poor_accuracy"
    template = "The fix is outside radius_m={radius_m} by less than its accuracy_m={accuracy_m}"


class MockedLocationError(RuleError):
    code = "mocked_location"
    template = "The fix has is_mocked=true"


class StaleLocationError(RuleError):
    code = "stale_location"
    template = "The fix is too old: age_seconds={age_seconds}"


class ClockInNotOpenError(RuleError):
    code = "clock_in_not_open"
    template = "The punch precedes the clock-in window by early_minutes={early_minutes}"


class ClockInClosedError(RuleError):
    code = "clock_in_closed"
    template = "The punch is after planned_end={planned_end}"


class CaptureTimeInFutureError(RuleError):
    code = "capture_time_in_future"
    template = "captured_at={captured_at} is more than 5 minutes after the server's time"


class CaptureTimeOutOfOrderError(ConflictError):
    code = "capture_time_out_of_order"
    template = "captured_at={captured_at} precedes the previous punch at previous_at={previous_at}"


class AlreadyClockedInError(ConflictError):
    code = "already_clocked_in"
    template = "The shift has a clock-in"


class AnotherShiftActiveError(ConflictError):
    code = "another_shift_active"
    template = "The employee has another shift with status=active"
    constraint = "uq_shifts_one_active"


class ShiftNotActiveError(ConflictError):
    code = "shift_not_active"
    template = "kind={kind} requires an active shift, but status={status}"


class BreakOpenError(ConflictError):
    code = "break_open"
    template = "kind={kind} is refused while a break is open"


class NoOpenBreakError(ConflictError):
    code = "no_open_break"
    template = "kind=breakOut requires an open break"
