"""The list of all features, and the operations that span them."""

from datetime import date

from sqlmodel import Session

from nahbei.accounts.feature import feature as accounts
from nahbei.applications.feature import feature as applications
from nahbei.assessments.feature import feature as assessments
from nahbei.benefits.feature import feature as benefits
from nahbei.bookings.feature import feature as bookings
from nahbei.circle.feature import feature as circle
from nahbei.guidance.feature import feature as guidance
from nahbei.legal_parameters.feature import feature as legal_parameters
from nahbei.letters.feature import feature as letters
from nahbei.live.feature import feature as live
from nahbei.logbook.feature import feature as logbook
from nahbei.operations.feature import feature as operations
from nahbei.pages.feature import feature as pages
from nahbei.privacy.feature import feature as privacy
from nahbei.profiles.feature import feature as profiles
from nahbei.provider_portal.feature import feature as provider_portal
from nahbei.providers.feature import feature as providers
from nahbei.sync.feature import feature as sync

# Content is loaded and routes are matched in this order, so the busiest routes come first.
FEATURES = (
    sync,
    bookings,
    providers,
    operations,
    pages,
    accounts,
    profiles,
    legal_parameters,
    live,
    assessments,
    letters,
    applications,
    benefits,
    provider_portal,
    privacy,
    circle,
    logbook,
    guidance,
)

JOB_HANDLERS = {
    kind: handler for feature in FEATURES for kind, handler in feature.job_handlers.items()
}
SCHEDULED_TASKS = [task for feature in FEATURES for task in feature.scheduled_tasks]


def load_all_content(session: Session, *, overwrite: bool) -> int:
    """Run every content loader and return the count of written rows."""
    loaders = [loader for feature in FEATURES for loader in feature.content_loaders]
    return sum(loader(session, overwrite=overwrite) for loader in loaders)


def find_content_problems(session: Session, *, today: date) -> list[str]:
    checks = [check for feature in FEATURES for check in feature.content_checks]
    return [problem for check in checks for problem in check(session, today)]
