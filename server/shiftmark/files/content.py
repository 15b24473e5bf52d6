"""Checks uploads by their content. These functions are CPU-bound, so call them in a thread."""

from io import BytesIO

from PIL import Image, ImageOps

from shiftmark.files.errors import (
    DamagedPdfError,
    NotAPdfError,
    NotAPhotoError,
    PdfPasswordError,
    PhotoResolutionError,
)

MAX_MEGAPIXELS = 16
JPEG_QUALITY = 85
# Readers accept the header anywhere in the first kilobyte.
PDF_HEADER_RANGE = 1024


def sanitize_photo(content: bytes) -> bytes:
    """Returns an upright JPEG without metadata, which can hold the place where it was taken."""
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise PhotoResolutionError(limit_megapixels=MAX_MEGAPIXELS)
        upright_image = ImageOps.exif_transpose(image).convert("RGB")
        upright_image.info.clear()
        output = BytesIO()
        upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError(limit_megapixels=MAX_MEGAPIXELS) from error
    except (OSError, ValueError, SyntaxError) as error:
        raise NotAPhotoError from error
    return output.getvalue()


def validate_pdf(content: bytes) -> None:
    # Imported on first use, because pypdf adds about 8 MB to the process.
    from pypdf import PasswordType, PdfReader

    if b"%PDF-" not in content[:PDF_HEADER_RANGE]:
        raise NotAPdfError
    try:
        reader = PdfReader(BytesIO(content))
        # A PDF that only restricts printing or copying opens with the empty password.
        needs_password = reader.is_encrypted and reader.decrypt("") is PasswordType.NOT_DECRYPTED
        has_pages = not needs_password and len(reader.pages) > 0
    # pypdf raises built-in exceptions of many types on malformed input.
    except Exception as error:
        raise DamagedPdfError from error
    if needs_password:
        raise PdfPasswordError
    if not has_pages:
        raise DamagedPdfError
