from nahbei.circle import invite_router, page_router, router
from nahbei.circle.invites import close_abandoned_invites
from nahbei.core.feature import Feature

feature = Feature(
    routers=[router.router, invite_router.router, page_router.router],
    scheduled_tasks=[close_abandoned_invites],
)
