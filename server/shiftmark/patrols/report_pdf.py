"""Lays out a `PatrolReport` on A4 pages. Lengths are in millimeters."""

from datetime import date, datetime
from pathlib import Path

from fpdf import FPDF, XPos, YPos

from shiftmark.patrols.models import PatrolRunStatus
from shiftmark.patrols.report import PatrolReport, ReportedRun
from shiftmark.patrols.rules import Window

# Inter covers Latin, Greek and Cyrillic.
FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_FAMILY = "Inter"

TEXT = "#0f172a"
SECONDARY_TEXT = "#5b6778"
ACCENT = "#4f46e5"
SUCCESS = "#047857"
WARNING = "#b45309"
DANGER = "#b91c1c"
MUTED_FILL = "#f4f4f5"
BORDER = "#d9dce1"

MARGIN = 18
LINE_HEIGHT = 5
GAP = 4
TILE_HEIGHT = 21
STATUS_WIDTH = 42
TIME_WIDTH = 12
# Keeps a patrol's heading on the page of its first lines.
MIN_PATROL_HEIGHT = 26
SCAN_COLUMN_COUNT = 3


def format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


class ReportDocument(FPDF):
    def __init__(self, report: PatrolReport) -> None:
        super().__init__(format="A4")
        self.report = report
        self.add_font(FONT_FAMILY, fname=FONT_DIRECTORY / "Inter-Regular.ttf")
        self.add_font(FONT_FAMILY, style="B", fname=FONT_DIRECTORY / "Inter-Bold.ttf")
        self.set_title(f"Patrol report: {report.route_name}")
        self.set_author(report.company_name)
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(auto=True, margin=MARGIN + GAP)
        self.c_margin = 0
        # Otherwise "{nb}" in a name would print as the page count.
        self.alias_nb_pages("")

    def footer(self) -> None:
        created_at = self.report.created_at.astimezone(self.report.time_zone)
        self.set_y(-MARGIN + GAP)
        self.set_style(8, SECONDARY_TEXT)
        self.cell(
            text=f"Created with Shiftmark on {format_date(created_at)} at {created_at:%H:%M}. "
            f"Times are in {self.report.time_zone.key}."
        )
        self.cell(w=0, text=f"Page {self.page_no()}", align="R")

    def set_style(self, size: float, color: str = TEXT, *, is_bold: bool = False) -> None:
        self.set_font(FONT_FAMILY, style="B" if is_bold else "", size=size)
        self.set_text_color(color)

    def format_time(self, instant: datetime) -> str:
        return f"{instant.astimezone(self.report.time_zone):%H:%M}"

    def add_paragraph(self, text: str, height: float = LINE_HEIGHT) -> None:
        self.multi_cell(w=0, h=height, text=text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def add_title(self) -> None:
        self.set_style(9, ACCENT, is_bold=True)
        self.add_paragraph("PATROL REPORT")
        self.set_style(22, is_bold=True)
        self.add_paragraph(self.report.route_name, height=11)
        self.set_style(10, SECONDARY_TEXT)
        period = f"{format_date(self.report.from_date)} – {format_date(self.report.to_date)}"
        self.add_paragraph(f"{self.report.company_name} · {period}")
        self.ln(GAP * 1.5)

    def add_totals(self) -> None:
        percent = self.report.completion_percent
        tiles = [
            ("–" if percent is None else f"{percent}%", "Completion rate", ACCENT),
            (str(self.report.count_runs(PatrolRunStatus.COMPLETE)), "Complete", SUCCESS),
            (str(self.report.count_runs(PatrolRunStatus.INCOMPLETE)), "Incomplete", WARNING),
            (str(len(self.report.missed_windows)), "Missed", DANGER),
        ]
        width = (self.epw + GAP) / len(tiles) - GAP
        self.set_fill_color(MUTED_FILL)
        for index, (figure, label, color) in enumerate(tiles):
            x = MARGIN + index * (width + GAP)
            self.rect(x, self.y, width, TILE_HEIGHT, "F", round_corners=True, corner_radius=3)
            self.set_style(20, color, is_bold=True)
            self.text(x + GAP, self.y + 10.5, figure)
            self.set_style(9, SECONDARY_TEXT)
            self.text(x + GAP, self.y + 16.5, label)
        self.ln(TILE_HEIGHT + GAP / 2)
        self.set_style(8, SECONDARY_TEXT)
        self.add_paragraph(
            "A patrol is complete when the NFC tag of every checkpoint was scanned. The rate is "
            "the share of complete patrols among all that were walked or missed.",
            height=4,
        )
        self.ln(GAP)

    def add_heading(self, start: datetime, end: datetime | None, status: str, color: str) -> None:
        if self.will_page_break(MIN_PATROL_HEIGHT):
            self.add_page()
        self.set_draw_color(BORDER)
        self.line(MARGIN, self.y, MARGIN + self.epw, self.y)
        self.ln(GAP * 0.75)
        local_start = start.astimezone(self.report.time_zone)
        times = " – ".join(self.format_time(instant) for instant in (start, end) if instant)
        self.set_style(10.5, is_bold=True)
        heading = f"{local_start:%a} {format_date(local_start)}, {times}"
        self.cell(w=self.epw - STATUS_WIDTH, h=LINE_HEIGHT, text=heading)
        self.set_style(9, color, is_bold=True)
        self.cell(w=STATUS_WIDTH, h=LINE_HEIGHT, text=status, align="R")
        self.ln(LINE_HEIGHT)

    def add_scans(self, scans: list[tuple[datetime, str]]) -> None:
        """Fills a grid in the order of scanning. A name too long for its column gets a full row."""
        name_width = self.epw / SCAN_COLUMN_COUNT - TIME_WIDTH
        for at, name in sorted(scans):
            is_long = self.get_string_width(name) > name_width - 1
            is_row_full = self.x + name_width > MARGIN + self.epw
            if is_row_full or (is_long and self.x > MARGIN):
                self.ln(LINE_HEIGHT)
            self.set_style(9, SECONDARY_TEXT)
            self.cell(w=TIME_WIDTH, h=LINE_HEIGHT, text=self.format_time(at))
            self.set_style(9)
            if is_long:
                self.add_paragraph(name)
            else:
                self.cell(w=name_width, h=LINE_HEIGHT, text=name)
        if self.x > MARGIN:
            self.ln(LINE_HEIGHT)

    def add_run(self, run: ReportedRun) -> None:
        is_complete = run.status is PatrolRunStatus.COMPLETE
        status, color = ("Complete", SUCCESS) if is_complete else ("Incomplete", WARNING)
        self.add_heading(run.started_at, run.ended_at, status, color)
        self.set_style(9, SECONDARY_TEXT)
        self.add_paragraph(
            f"{run.employee_name} · {run.scanned_count} of {len(run.checkpoints)} scanned"
        )
        self.ln(1)
        self.add_scans(
            [
                (checkpoint.visited_at, checkpoint.name)
                for checkpoint in run.checkpoints
                if checkpoint.visited_at and not checkpoint.skip_reason
            ]
        )
        for checkpoint in run.checkpoints:
            if checkpoint.visited_at is None:
                self.set_style(9, DANGER)
                self.add_paragraph(f"Missed: {checkpoint.name}")
            elif checkpoint.skip_reason:
                self.set_style(9, WARNING)
                self.add_paragraph(
                    f"Unverified at {self.format_time(checkpoint.visited_at)}: "
                    f"{checkpoint.name} ({checkpoint.skip_reason})"
                )

    def add_missed_patrol(self, window: Window) -> None:
        self.add_heading(window.starts_at, window.ends_at, "Missed", DANGER)
        self.set_style(9, SECONDARY_TEXT)
        self.add_paragraph("No patrol was started in this window.")

    def add_patrols(self) -> None:
        patrols: list[ReportedRun | Window] = [*self.report.runs, *self.report.missed_windows]
        if not patrols:
            self.set_style(10)
            self.add_paragraph("No patrols were walked or due in this period.")
        for patrol in sorted(patrols, key=_get_start):
            if isinstance(patrol, Window):
                self.add_missed_patrol(patrol)
            else:
                self.add_run(patrol)
            self.ln(GAP * 0.75)


def _get_start(patrol: ReportedRun | Window) -> datetime:
    return patrol.starts_at if isinstance(patrol, Window) else patrol.started_at


def write_report(report: PatrolReport, output_path: Path) -> None:
    document = ReportDocument(report)
    document.add_page()
    document.add_title()
    document.add_totals()
    document.add_patrols()
    document.output(output_path)
