from nahbei.circle.router import router
from nahbei.core.feature import Feature

feature = Feature(routers=[router])
