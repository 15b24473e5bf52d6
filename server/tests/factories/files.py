from io import BytesIO

from PIL import Image
from pypdf import PdfWriter

from tests.factories.company import generate_id


def build_photo(size=(40, 20), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size).save(output, image_format, **save_options)
    return output.getvalue()


def build_pdf(**encryption):
    writer = PdfWriter()
    writer.add_blank_page(595, 842)
    if encryption:
        writer.encrypt(algorithm="AES-256", **encryption)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


async def post_file(user, kind, content, file_id=None):
    fields = {"id": file_id or generate_id(), "kind": kind}
    return await user.post("/files", data=fields, files={"file": ("upload", content)})
