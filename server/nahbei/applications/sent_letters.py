"""Moves the timeline when one of its letters is marked as sent."""

from datetime import date, timedelta
from uuid import uuid4

from sqlmodel import Session

from nahbei.applications.decisions import get_decision
from nahbei.applications.models import ApplicationKind, CareApplication, ShortLimitReason
from nahbei.applications.service import (
    add_application,
    follow_changed_decision,
    list_applications,
    mark_profile_applied,
)
from nahbei.core.clock import get_berlin_date
from nahbei.legal_parameters.service import get_legal_parameters
from nahbei.letters.events import LetterSentEvent
from nahbei.letters.values import parse_optional_date
from nahbei.profiles.changes import publish_profile_change

APPLICATION_KINDS = {
    "initial_application": ApplicationKind.INITIAL,
    "upgrade_request": ApplicationKind.UPGRADE,
}
# A date this close to a recorded notice is the same notice, mistyped or given by its arrival.
NOTICE_DATE_TOLERANCE = timedelta(days=14)


def advance_timeline(session: Session, event: LetterSentEvent) -> None:
    if kind := APPLICATION_KINDS.get(event.letter_type):
        record_application(session, event, kind=kind)
    elif event.letter_type in ("objection", "objection_reasons"):
        record_objection(session, event)
    elif event.letter_type == "overdue_decision_reminder":
        record_receipt(session, event)
    else:
        return
    publish_profile_change(session, profile_id=event.profile.id)


def get_date_value(event: LetterSentEvent, name: str) -> date | None:
    return parse_optional_date(event.values.get(name))


def add_letter_application(
    session: Session, event: LetterSentEvent, *, kind: ApplicationKind
) -> CareApplication:
    return add_application(
        session, profile=event.profile, application_id=uuid4(), kind=kind, now=event.now
    )


def record_application(session: Session, event: LetterSentEvent, *, kind: ApplicationKind) -> None:
    """Start an application, or complete the one that was undecided when the letter left."""
    applications = list_applications(session, profile_id=event.profile.id)
    latest = next(iter(applications), None)
    if latest and latest.kind == kind and event.sent_on < (latest.notice_on or date.max):
        application = latest
    else:
        application = add_letter_application(session, event, kind=kind)
    application.sent_on = min(event.sent_on, application.sent_on or date.max)
    application.need_started_on = (
        get_date_value(event, "needStartedOn") or application.need_started_on
    )
    application.is_urgent |= event.values.get("isUrgent") is True
    if application.short_limit_reason == ShortLimitReason.NONE:
        reason = event.values.get("shortLimitReason") or ShortLimitReason.NONE
        application.short_limit_reason = ShortLimitReason(str(reason))
    mark_profile_applied(event.profile, application=application)


def record_receipt(session: Session, event: LetterSentEvent) -> None:
    """Give the undecided application the receipt date that the letter names, if it has none."""
    latest = next(iter(list_applications(session, profile_id=event.profile.id)), None)
    received_on = get_date_value(event, "receivedOn")
    if latest and latest.sent_on and latest.notice_on is None and received_on:
        latest.received_on = latest.received_on or max(received_on, latest.sent_on)


def record_objection(session: Session, event: LetterSentEvent) -> None:
    """Record the objection or its reasons, and the notice too if the timeline lacks it."""
    notice_on = get_date_value(event, "noticeOn")
    if notice_on is None:
        return
    applications = list_applications(session, profile_id=event.profile.id)
    application = find_contested_application(applications, notice_on=notice_on)
    if application is None:
        application = add_letter_application(session, event, kind=ApplicationKind.INITIAL)
        application.sent_on = get_date_value(event, "appliedOn")
    old_decision = get_decision(get_legal_parameters(session), application, profile=event.profile)
    application.notice_on = application.notice_on or notice_on
    application.is_accepted = False
    application.objection_sent_on = (
        application.objection_sent_on or get_date_value(event, "objectionSentOn") or event.sent_on
    )
    if event.letter_type == "objection_reasons":
        application.objection_reasons_sent_on = event.sent_on
    follow_changed_decision(
        session,
        profile=event.profile,
        application=application,
        old_decision=old_decision,
        today=get_berlin_date(event.now),
    )


def find_contested_application(
    applications: list[CareApplication], *, notice_on: date
) -> CareApplication | None:
    """Prefer the application with that notice, then the newest unanswered one made before it."""
    exact_matches = [row for row in applications if row.notice_on == notice_on]
    candidates = [
        row
        for row in applications
        if row.answer_on is None
        and not row.is_accepted
        and (row.sent_on is None or row.sent_on <= notice_on)
        and abs((row.notice_on or notice_on) - notice_on) <= NOTICE_DATE_TOLERANCE
    ]
    return next(iter(exact_matches + candidates), None)
