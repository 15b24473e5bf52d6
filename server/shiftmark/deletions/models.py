from shiftmark.database import CompanyRecord


class DeletedRecord(CompanyRecord):
    """The id of an erased row, kept so that a replay of its create request cannot restore it."""

    __tablename__ = "deleted_records"
