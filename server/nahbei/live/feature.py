from nahbei.core.feature import Feature
from nahbei.live.router import router

feature = Feature(routers=[router])
