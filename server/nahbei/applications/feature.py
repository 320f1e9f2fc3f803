from nahbei.applications.router import router
from nahbei.core.feature import Feature

feature = Feature(routers=[router])
