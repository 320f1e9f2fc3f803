from nahbei.core.feature import Feature
from nahbei.providers import checklist_models  # noqa: F401
from nahbei.providers.router import router

feature = Feature(routers=[router])
