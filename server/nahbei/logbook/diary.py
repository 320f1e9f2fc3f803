"""The care diary as a PDF. It is German, for the assessor or the doctor."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta
from itertools import groupby
from uuid import UUID

from reportlab.platypus import Flowable
from sqlmodel import Session, col, select

from nahbei.accounts.models import User
from nahbei.assessments.instrument import get_instrument
from nahbei.core.clock import BERLIN, get_berlin_date
from nahbei.core.errors import InvalidInputError
from nahbei.core.formatting import format_date, format_date_with_weekday, format_time
from nahbei.logbook.access import IS_READABLE
from nahbei.logbook.errors import DiaryTooLongError
from nahbei.logbook.models import EntryType, EntryVisibility, HealthKind, LogEntry
from nahbei.logbook.schemas import DiaryRequest
from nahbei.pdf.blocks import create_heading, create_paragraph, create_table
from nahbei.pdf.report import render_report
from nahbei.profiles.models import CareProfile

MAX_ENTRY_COUNT = 1000

INTRODUCTION = "Beobachtungen aus dem Alltag, von Angehörigen und Helfenden notiert."
EMPTY_TEXT = "In diesem Zeitraum gibt es keine Einträge."
TABLE_HEADER = ("Uhrzeit", "Eintrag", "Kriterium der Begutachtung", "Notiert von")
COLUMN_WIDTHS = (1.4, 7.5, 4.2, 2.2)
MOOD_LABELS = {1: "sehr schlecht", 2: "schlecht", 3: "mittel", 4: "gut", 5: "sehr gut"}
HEALTH_TEMPLATES = {
    HealthKind.WEIGHT: "Gewicht {} kg",
    HealthKind.BLOOD_PRESSURE: "Blutdruck {} mmHg",
    HealthKind.TEMPERATURE: "Temperatur {} °C",
    HealthKind.PAIN: "Schmerzen {} von 10",
}


def render_diary(
    session: Session, *, profile: CareProfile, user_id: UUID, request: DiaryRequest
) -> bytes:
    rows = _list_entries(session, profile_id=profile.id, user_id=user_id, request=request)
    criterion_labels: dict[str | None, str] = {
        criterion.number: f"{criterion.number} {criterion.official_label}"
        for module in get_instrument(session).modules
        for criterion in module.criteria
    }
    flowables: list[Flowable] = [create_paragraph(INTRODUCTION if rows else EMPTY_TEXT)]
    for day, day_rows in groupby(rows, lambda row: get_berlin_date(row[0].occurred_at)):
        cells = [
            (
                format_time(entry.occurred_at),
                _describe_entry(entry),
                criterion_labels.get(entry.criterion_number, ""),
                author_name,
            )
            for entry, author_name in day_rows
        ]
        flowables.append(create_heading(format_date_with_weekday(day)))
        flowables.append(create_table(cells, column_widths=COLUMN_WIDTHS, header=TABLE_HEADER))
    period = f"{format_date(request.start_date)} bis {format_date(request.end_date)}"
    subtitle = f"{profile.display_name} · {period}"
    return render_report(title="Pflegetagebuch", subtitle=subtitle, flowables=flowables)


def _list_entries(
    session: Session, *, profile_id: UUID, user_id: UUID, request: DiaryRequest
) -> Sequence[tuple[LogEntry, str]]:
    """Return the entries with their authors' names. An open task records no care that was given."""
    if request.end_date < request.start_date:
        raise InvalidInputError({"endDate": "diary_end_before_start"})
    start = datetime.combine(request.start_date, time(), BERLIN)
    end = datetime.combine(request.end_date + timedelta(days=1), time(), BERLIN)
    statement = (
        select(LogEntry, User.display_name)
        .join(User, col(User.id) == LogEntry.author_id)
        .where(IS_READABLE, LogEntry.occurred_at >= start, LogEntry.occurred_at < end)
        .where(~col(LogEntry.deleted), (col(LogEntry.type) != EntryType.TASK) | col(LogEntry.done))
        .order_by(col(LogEntry.occurred_at), col(LogEntry.created_sequence))
        .limit(MAX_ENTRY_COUNT + 1)
    )
    if not request.includes_private_entries:
        statement = statement.where(LogEntry.visibility == EntryVisibility.CIRCLE)
    if request.is_evidence_only:
        statement = statement.where(col(LogEntry.criterion_number).is_not(None))
    rows = session.exec(statement, params={"reader_id": user_id, "profile_id": profile_id}).all()
    if len(rows) > MAX_ENTRY_COUNT:
        raise DiaryTooLongError(MAX_ENTRY_COUNT)
    return rows


def _describe_entry(entry: LogEntry) -> str:
    lines = []
    if entry.type == EntryType.TASK:
        lines.append("Erledigte Aufgabe")
    if entry.visitor:
        lines.append(f"Besuch von {entry.visitor}")
    if entry.mood:
        lines.append(f"Stimmung: {MOOD_LABELS[entry.mood]}")
    if entry.health_kind and entry.health_value:
        template = HEALTH_TEMPLATES.get(entry.health_kind)
        value = entry.health_value
        lines.append(template.format(value.replace(".", ",")) if template else value)
    return "\n".join(filter(None, [*lines, entry.text]))
