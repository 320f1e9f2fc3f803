"""Renders the server's web pages, all of which extend `pages/templates/base.html`."""

from pathlib import Path

from fastapi import Request
from fastapi.templating import Jinja2Templates

from nahbei.core.schemas import Language

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


def create_page_templates(feature_directory: Path) -> Jinja2Templates:
    """Return the templates in `feature_directory` and the shared ones. All get `operator`."""
    return Jinja2Templates(
        [feature_directory / "templates", TEMPLATE_DIRECTORY],
        context_processors=[_get_shared_values],
    )


def get_browser_language(request: Request) -> Language:
    """Return the first supported language in Accept-Language, which browsers sort by preference."""
    codes = (tag.strip()[:2] for tag in request.headers.get("accept-language", "").split(","))
    return next((Language(code) for code in codes if code in list(Language)), Language.GERMAN)


def _get_shared_values(request: Request) -> dict[str, object]:
    return {"operator": request.app.state.context.settings.operator}
