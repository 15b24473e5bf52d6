from io import BytesIO

from PIL import Image, ImageDraw


def draw_blocked_exit() -> bytes:
    """A JPEG of an emergency exit with boxes in front of it."""
    image = Image.new("RGB", (1200, 600), "#d9dde3")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 500, 1200, 600), fill="#8d949e")
    draw.rectangle((440, 130, 760, 500), fill="#4b5563")
    draw.rectangle((455, 145, 745, 500), fill="#6b8299")
    draw.rectangle((475, 310, 725, 326), fill="#e5e7eb")
    draw.rounded_rectangle((530, 55, 670, 112), radius=6, fill="#15803d")
    draw.text((600, 84), "EXIT", fill="white", anchor="mm", font_size=38)
    for left, top in ((400, 390), (560, 400), (720, 385), (640, 262)):
        draw.rectangle((left, top, left + 155, top + 135), fill="#c49a62", outline="#8a6837")
        draw.rectangle((left + 65, top, left + 90, top + 50), fill="#e6cfa4")
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
