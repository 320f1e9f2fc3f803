from nahbei.core.feature import Feature
from nahbei.logbook.router import router

feature = Feature(routers=[router])
