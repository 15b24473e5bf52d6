"""Checks uploads by their content. These functions run in the `SubprocessRunner`."""

from pathlib import Path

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


def sanitize_photo(path: Path) -> None:
    """Rewrites the file as an upright JPEG without metadata, which can hold a GPS position."""
    from PIL import Image, ImageOps

    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise PhotoResolutionError(limit_megapixels=MAX_MEGAPIXELS)
            # Each copy of the largest image takes 64 MB.
            ImageOps.exif_transpose(image, in_place=True)
            rgb_image = image if image.mode == "RGB" else image.convert("RGB")
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError(limit_megapixels=MAX_MEGAPIXELS) from error
    except (OSError, ValueError, SyntaxError) as error:
        raise NotAPhotoError from error
    rgb_image.info.clear()
    rgb_image.save(path, "JPEG", quality=JPEG_QUALITY)


def validate_pdf(path: Path) -> None:
    from pypdfium2 import PdfDocument, PdfiumError  # type: ignore[import-untyped]  # It has none.
    from pypdfium2.raw import FPDF_ERR_PASSWORD  # type: ignore[import-untyped]  # As above.

    with path.open("rb") as file:
        if b"%PDF-" not in file.read(PDF_HEADER_RANGE):
            raise NotAPdfError
    try:
        # A PDF that only restricts printing or copying opens without a password.
        with PdfDocument(path) as document:
            document.get_page_size(0)
    except PdfiumError as error:
        if error.err_code == FPDF_ERR_PASSWORD:
            raise PdfPasswordError from error
        raise DamagedPdfError from error
