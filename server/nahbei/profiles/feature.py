from nahbei.core.feature import Feature
from nahbei.profiles.router import router

feature = Feature(routers=[router])
