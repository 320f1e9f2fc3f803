from nahbei.bookings.notifications import NOTIFY_PROVIDER_JOB
from nahbei.core.feature import Feature
from nahbei.provider_portal import account_router, router
from nahbei.provider_portal.accounts import delete_expired_provider_sessions
from nahbei.provider_portal.commands import create_provider_account, delete_provider_account
from nahbei.provider_portal.dependencies import PageError, handle_page_error
from nahbei.provider_portal.mail import send_provider_notice

feature = Feature(
    routers=[account_router.router, router.router],
    exception_handlers={PageError: handle_page_error},
    job_handlers={NOTIFY_PROVIDER_JOB: send_provider_notice},
    scheduled_tasks=[delete_expired_provider_sessions],
    commands=[create_provider_account, delete_provider_account],
)
