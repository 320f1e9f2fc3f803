"""Which level an application's notice or answer gives, and for which days."""

from collections.abc import Sequence
from datetime import date
from itertools import zip_longest
from typing import Literal, NamedTuple

from nahbei.applications.application_deadlines import (
    get_benefit_start,
    get_latest_receipt,
    get_objection_deadline,
)
from nahbei.applications.models import ApplicationKind, CareApplication
from nahbei.legal_parameters.service import LegalParameters
from nahbei.profiles.models import CareLevel, CareProfile, InsuranceType

LevelStatus = Literal["pending", "suspended", "ended"]


class Decision(NamedTuple):
    care_level: CareLevel
    start_date: date
    is_suspended: bool = False
    """An objection suspends the downgrade, so `care_level` is the previous level."""


def get_decision(
    parameters: LegalParameters, application: CareApplication, *, profile: CareProfile
) -> Decision | None:
    """Return the level and its start: the entered one, or else the calculated one."""
    level = application.final_care_level
    if level is None or application.notice_on is None:
        return None
    received_on = get_latest_receipt(parameters, application)
    # Only a higher level reaches back to the application. The old one holds until a downgrade.
    if received_on and not application.is_downgrade:
        start_date = get_benefit_start(application, received_on=received_on).starts_on
    else:
        start_date = application.notice_on
    is_suspended = application.is_downgrade and has_suspensive_objection(
        parameters, application, profile=profile
    )
    return Decision(
        CareLevel.from_number(application.previous_care_level if is_suspended else level),
        application.level_starts_on or start_date,
        is_suspended,
    )


def has_suspensive_objection(
    parameters: LegalParameters, application: CareApplication, *, profile: CareProfile
) -> bool:
    """§ 86a(1) SGG: a timely objection suspends until its answer; a court action does not."""
    deadline = get_objection_deadline(parameters, application)
    return (
        profile.insurance_type != InsuranceType.PRIVATE
        and deadline is not None
        and application.objection_sent_on is not None
        and application.objection_sent_on <= (deadline.late_arrival_due_on or deadline.due_on)
        and application.answer_on is None
    )


def get_level_status(
    application: CareApplication, decision: Decision | None, *, today: date
) -> LevelStatus | None:
    """Return why the decided level does not apply on `today`, or None if it does."""
    if decision is None:
        return None
    if decision.is_suspended:
        return "suspended"
    if application.is_level_start_pending:
        return "pending"
    return "ended" if (application.level_ends_on or date.max) < today else None


def find_limited_application(applications: Sequence[CareApplication]) -> CareApplication | None:
    """Return the one of `applications`, newest first, whose time limit holds.

    A newer notice lifts a limit, unless it only refuses an upgrade.
    """
    decided = [row for row in applications if row.notice_on]
    for application, earlier in zip_longest(decided, decided[1:]):
        if application.level_ends_on:
            return application
        is_refusal = earlier and application.final_care_level == earlier.final_care_level
        if application.kind != ApplicationKind.UPGRADE or not is_refusal:
            break
    return None
