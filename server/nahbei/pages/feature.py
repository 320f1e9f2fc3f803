from starlette.exceptions import HTTPException

from nahbei.core.error_handlers import handle_http_error, handle_unexpected_error
from nahbei.core.feature import Feature
from nahbei.pages import asset_router
from nahbei.pages.error_page import add_error_page

feature = Feature(
    routers=[asset_router.router],
    exception_handlers={
        HTTPException: add_error_page(handle_http_error),
        Exception: add_error_page(handle_unexpected_error),
    },
)
