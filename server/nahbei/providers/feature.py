from nahbei.core.feature import Feature
from nahbei.providers.checklist_templates import (
    check_checklist_templates,
    load_checklist_templates,
)
from nahbei.providers.importing.commands import import_postcodes, import_providers
from nahbei.providers.router import router
from nahbei.providers.shortlist_router import router as shortlist_router

feature = Feature(
    routers=[router, shortlist_router],
    content_loaders=[load_checklist_templates],
    content_checks=[check_checklist_templates],
    commands=[import_postcodes, import_providers],
)
