"""The text and the layout of the demo company's PDF announcements."""

from dataclasses import dataclass
from datetime import date

from fpdf import FPDF

from demo.companies import MAIN_COMPANY

ACCENT, TINT, INK, GREY, WHITE = "#4f46e5", "#eef0ff", "#0f172a", "#5b6778", "#ffffff"
A5_SIZE_MM = (148, 210)
MARGIN_MM = 12
BAND_HEIGHT_MM = 50
# The heading and the first item stay on one page.
SECTION_START_HEIGHT_MM = 36


@dataclass(frozen=True)
class Notice:
    title: str
    author_name: str
    age_days: int
    summary: str
    sections: dict[str, list[str]]


NOTICES = [
    Notice(
        "Winter safety rules",
        "Daniel Okafor",
        age_days=1,
        summary="Most winter accidents are slips in the first hour of a shift. Walk slowly, "
        "use the handrails, and report ice as soon as you see it.",
        sections={
            "Before you go outside": [
                "Wear the high-visibility winter jacket and boots with a deep tread.",
                "Test your torch and radio. Cold drains batteries, so carry a spare.",
                "Tell the control room which route you are walking.",
            ],
            "Ice and snow": [
                "Grit every entrance and fire exit by 06:00, and again at dusk.",
                "The roof and the outside stairs stay closed while they are icy.",
                "Put a warning sign at each wet floor in the lobby.",
            ],
            "Long periods outdoors": [
                "Below minus 5 °C, warm up indoors for ten minutes in every hour.",
                "Hot drinks are free at each gatehouse.",
                "Numb fingers or constant shivering mean: go inside and call your supervisor.",
            ],
            "If someone is hurt": [
                "Call 112 first, then the control room.",
                "Keep the person warm, and do not move them after a hard fall.",
                "Report the accident in Shiftmark on the same day, however small it seems.",
            ],
        },
    ),
    Notice(
        "Planning your annual leave",
        "Priya Nair",
        age_days=9,
        summary="Ask early for the weeks that matter to you. We answer every request within "
        "five working days.",
        sections={
            "How to ask": [
                "Open Requests in Shiftmark and choose Leave. Half days are fine.",
                "For more than a week, ask at least six weeks ahead.",
            ],
            "How we decide": [
                "Each site keeps at least two trained officers on every shift.",
                "If two requests clash, whoever missed out last year goes first.",
            ],
        },
    ),
    Notice(
        "Fire drill and assembly points",
        "Daniel Okafor",
        age_days=38,
        summary="Every site holds one unannounced drill each quarter. Treat each alarm as real.",
        sections={
            "When the alarm sounds": [
                "Open the vehicle gate and keep the access road clear.",
                "Take the visitor list and the first-aid bag with you.",
            ],
            "At the assembly point": [
                "Check staff and visitors against the list, and tell the fire officer the result.",
                "Nobody goes back inside until the fire officer says so.",
            ],
        },
    ),
]


class NoticePdf(FPDF):
    def write_paragraph(self, text: str, *, size: float, color: str, style: str = "") -> None:
        self.set_font("Helvetica", style, size)
        self.set_text_color(color)
        self.multi_cell(0, size / 2, text, align="L", new_x="LMARGIN", new_y="NEXT")

    def footer(self) -> None:
        self.set_y(-MARGIN_MM)
        self.write_paragraph(f"{MAIN_COMPANY.name}  |  Page {self.page_no()}", size=8, color=GREY)

    def write_title_band(self, title: str, byline: str) -> None:
        self.set_fill_color(ACCENT)
        self.rect(0, 0, self.w, BAND_HEIGHT_MM, style="F")
        self.write_paragraph(MAIN_COMPANY.name.upper(), size=9, color=TINT, style="B")
        self.ln(6)
        self.write_paragraph(title, size=23, color=WHITE, style="B")
        self.write_paragraph(byline, size=11, color=TINT)
        self.set_y(BAND_HEIGHT_MM + 8)

    def write_summary(self, summary: str) -> None:
        self.set_fill_color(TINT)
        self.set_font("Helvetica", "", 12)
        self.set_text_color(INK)
        self.multi_cell(0, 6, summary, align="L", fill=True, padding=5, new_x="LMARGIN")

    def write_section(self, heading: str, items: list[str]) -> None:
        if self.will_page_break(SECTION_START_HEIGHT_MM):
            self.add_page()
        self.ln(6)
        self.write_paragraph(heading, size=15, color=ACCENT, style="B")
        for item in items:
            self.ln(2)
            if self.will_page_break(12):
                self.add_page()
            self.set_fill_color(ACCENT)
            self.circle(MARGIN_MM + 2, self.get_y() + 3, 0.8, style="F")
            self.set_x(MARGIN_MM + 5)
            self.write_paragraph(item, size=12, color=INK)


def render_notice(notice: Notice, issue_date: date) -> bytes:
    # A5 stays legible on a phone without zooming.
    pdf = NoticePdf(format=A5_SIZE_MM)
    pdf.set_title(notice.title)
    pdf.set_margins(MARGIN_MM, MARGIN_MM)
    pdf.add_page()
    pdf.write_title_band(notice.title, f"{notice.author_name}, {issue_date.day} {issue_date:%B %Y}")
    pdf.write_summary(notice.summary)
    for heading, items in notice.sections.items():
        pdf.write_section(heading, items)
    return bytes(pdf.output())
