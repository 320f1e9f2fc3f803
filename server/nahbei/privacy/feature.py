from nahbei.core.feature import Feature
from nahbei.privacy import deletion, export_page, router
from nahbei.privacy.editor_role import print_editor_role
from nahbei.privacy.export import delete_expired_export_links
from nahbei.privacy.history import delete_expired_access_events
from nahbei.privacy.key_rotation import rotate_key

feature = Feature(
    routers=[router.router, export_page.router],
    job_handlers={
        deletion.PURGE_PROFILE_JOB: deletion.purge_profile,
        deletion.PURGE_ACCOUNT_JOB: deletion.purge_account,
    },
    scheduled_tasks=[delete_expired_access_events, delete_expired_export_links],
    commands=[rotate_key, print_editor_role],
)
