"""Refuses dates that cannot be true."""

from collections.abc import Collection, Iterator
from datetime import date

from dateutil.relativedelta import relativedelta
from pydantic.alias_generators import to_camel

from nahbei.applications.models import CareApplication
from nahbei.core.errors import InvalidInputError
from nahbei.legal_parameters.service import LegalParameters

FieldError = tuple[str, str]

# A later visit or level start is a mistyped year.
MAX_LEAD_TIME = relativedelta(years=1)

# The name by which an error code refers to each date, as in `date_before_notice`.
EVENT_NAMES = {
    "sent_on": "application",
    "received_on": "receipt",
    "visit_on": "visit",
    "notice_on": "notice",
    "notice_received_on": "notice_receipt",
    "level_starts_on": "level_start",
    "level_ends_on": "level_end",
    "objection_sent_on": "objection",
    "objection_reasons_sent_on": "objection_reasons",
    "answer_on": "answer",
}
UPCOMING_DATE_FIELDS = ("visit_on", "level_starts_on")
PAST_DATE_FIELDS = {*EVENT_NAMES, "need_started_on"} - {*UPCOMING_DATE_FIELDS, "level_ends_on"}

# A notice may precede the visit, as a provisional one after a hospital stay does.
DATE_ORDER = (
    ("sent_on", "received_on"),
    ("sent_on", "visit_on"),
    ("sent_on", "notice_on"),
    ("sent_on", "level_ends_on"),
    ("received_on", "notice_on"),
    ("notice_on", "notice_received_on"),
    ("notice_on", "objection_sent_on"),
    ("level_starts_on", "level_ends_on"),
    ("objection_sent_on", "objection_reasons_sent_on"),
    ("objection_sent_on", "answer_on"),
)

PREREQUISITES = {
    "received_on": "sent_on",
    "decided_care_level": "notice_on",
    "notice_received_on": "notice_on",
    "objection_sent_on": "notice_on",
    "objection_reasons_sent_on": "objection_sent_on",
    "answer_on": "objection_sent_on",
    "answered_care_level": "answer_on",
}


def validate_application(
    application: CareApplication,
    *,
    changed_fields: Collection[str],
    parameters: LegalParameters,
    today: date,
) -> None:
    """Raise InvalidInputError with the first error of each field."""
    errors = list(find_range_errors(application, parameters=parameters, today=today))
    if not errors:
        errors += find_order_errors(application, changed_fields=changed_fields)
        errors += find_missing_fields(application)
    if errors:
        raise InvalidInputError({to_camel(field): code for field, code in reversed(errors)})


def find_range_errors(
    application: CareApplication, *, parameters: LegalParameters, today: date
) -> Iterator[FieldError]:
    for field in PAST_DATE_FIELDS:
        if (value := getattr(application, field)) and value > today:
            yield field, "date_in_future"
    for field in EVENT_NAMES:
        value = getattr(application, field)
        if value and parameters.find_row("objection_months", on=value) is None:
            yield field, "date_before_deadline_rules"
    for field in UPCOMING_DATE_FIELDS:
        if (value := getattr(application, field)) and value > today + MAX_LEAD_TIME:
            yield field, "date_too_far_ahead"
    max_duration = relativedelta(years=parameters.get_value("max_level_limit_years", on=today))
    if application.level_ends_on and application.level_ends_on > today + max_duration:
        yield "level_ends_on", "date_too_far_ahead"


def find_order_errors(
    application: CareApplication, *, changed_fields: Collection[str]
) -> Iterator[FieldError]:
    """Report each pair in the wrong order at the field that the request has set."""
    for earlier_field, later_field in DATE_ORDER:
        earlier, later = getattr(application, earlier_field), getattr(application, later_field)
        if earlier is None or later is None or earlier <= later:
            continue
        if later_field in changed_fields:
            yield later_field, f"date_before_{EVENT_NAMES[earlier_field]}"
        elif earlier_field in changed_fields:
            yield earlier_field, f"date_after_{EVENT_NAMES[later_field]}"


def find_missing_fields(application: CareApplication) -> Iterator[FieldError]:
    if application.sent_on is None and application.notice_on is None:
        yield "sent_on", "required"
    for field, prerequisite in PREREQUISITES.items():
        if getattr(application, field) is not None and getattr(application, prerequisite) is None:
            yield prerequisite, "required"
