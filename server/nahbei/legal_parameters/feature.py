from nahbei.core.feature import Feature
from nahbei.legal_parameters.checks import check_legal_parameters
from nahbei.legal_parameters.content import load_legal_parameters
from nahbei.legal_parameters.router import router

feature = Feature(
    routers=[router],
    content_loaders=[load_legal_parameters],
    content_checks=[check_legal_parameters],
)
