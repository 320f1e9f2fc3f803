from nahbei.core.feature import Feature
from nahbei.guidance.checks import check_guidance
from nahbei.guidance.content import load_articles, load_glossary, load_help_lines
from nahbei.guidance.router import router

feature = Feature(
    routers=[router],
    content_loaders=[load_articles, load_glossary, load_help_lines],
    content_checks=[check_guidance],
)
