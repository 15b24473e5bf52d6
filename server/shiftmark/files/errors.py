from shiftmark.errors import ConflictError, RuleError


class NotAPhotoError(RuleError):
    code = "not_a_photo"
    template = "The content is not a complete JPEG, PNG or WebP image"


class PhotoResolutionError(RuleError):
    code = "photo_resolution"
    template = "The image exceeds limit_megapixels={limit_megapixels}"


class NotAPdfError(RuleError):
    code = "not_a_pdf"
    template = "The content has no PDF header"


class DamagedPdfError(RuleError):
    code = "damaged_pdf"
    template = "The PDF has no readable page tree"


class PdfPasswordError(RuleError):
    code = "pdf_password"
    template = "The PDF requires a user password"


class FileAlreadyAttachedError(ConflictError):
    code = "file_already_attached"
    template = "file_id={file_id} is attached to another record"
