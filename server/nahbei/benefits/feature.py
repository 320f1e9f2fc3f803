from nahbei.benefits.checks import check_benefits
from nahbei.benefits.content import load_benefits
from nahbei.benefits.router import router
from nahbei.core.feature import Feature

feature = Feature(
    routers=[router], content_loaders=[load_benefits], content_checks=[check_benefits]
)
