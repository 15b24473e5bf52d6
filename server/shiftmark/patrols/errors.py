from shiftmark.errors import RuleError


class DuplicateCheckpointTagError(RuleError):
    code = "duplicate_checkpoint_tag"
    template = "Checkpoints first_name={first_name} and second_name={second_name} share a tag"
    field = "checkpoints"


class UnknownCheckpointError(RuleError):
    code = "unknown_checkpoint"
    template = "A scan or skip matches no checkpoint of route_version={route_version}"


class PatrolTimeInFutureError(RuleError):
    code = "patrol_time_in_future"
    template = "captured_at={captured_at} is ahead of the server's clock"


class PatrolReportTooLargeError(RuleError):
    code = "patrol_report_too_large"
    template = "The period has entry_count={entry_count}, above limit={limit}"
