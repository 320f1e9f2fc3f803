from nahbei.applications.router import router
from nahbei.applications.scheduled_levels import apply_due_level_changes
from nahbei.core.feature import Feature

feature = Feature(routers=[router], scheduled_tasks=[apply_due_level_changes])
