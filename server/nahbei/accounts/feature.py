from nahbei.accounts import auth_router, me_router, security_router
from nahbei.accounts.auth_sessions import delete_expired_auth_sessions
from nahbei.accounts.codes import delete_expired_codes
from nahbei.accounts.push import PUSH_JOB_HANDLERS
from nahbei.core.feature import Feature

feature = Feature(
    routers=[auth_router.router, me_router.router, security_router.router],
    job_handlers=PUSH_JOB_HANDLERS,
    scheduled_tasks=[delete_expired_auth_sessions, delete_expired_codes],
)
