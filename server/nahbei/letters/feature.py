from nahbei.core.feature import Feature
from nahbei.letters.content import check_letter_types, load_letter_types
from nahbei.letters.router import router

feature = Feature(
    routers=[router], content_loaders=[load_letter_types], content_checks=[check_letter_types]
)
