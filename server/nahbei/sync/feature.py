from nahbei.core.feature import Feature
from nahbei.sync.router import router

feature = Feature(routers=[router])
