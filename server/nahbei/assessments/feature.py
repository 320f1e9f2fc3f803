from nahbei.assessments.instrument import check_instrument, load_instrument
from nahbei.assessments.router import router
from nahbei.core.feature import Feature

feature = Feature(
    routers=[router], content_loaders=[load_instrument], content_checks=[check_instrument]
)
