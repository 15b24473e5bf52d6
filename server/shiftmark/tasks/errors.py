from shiftmark.errors import ConflictError


class ItemHasTaskError(ConflictError):
    code = "item_has_task"
    template = "Another task already has inspection_item_id={inspection_item_id}"
