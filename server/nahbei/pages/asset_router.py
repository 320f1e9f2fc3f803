"""The stylesheets and fonts of the server's pages, which load nothing from a third party."""

from pathlib import Path
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import FileResponse
from font_roboto import font_files

from nahbei.core.routing import TransactionRoute

STATIC_DIRECTORY = Path(__file__).parent / "static"
CACHE_HEADERS = {"Cache-Control": "max-age=86400"}

router = APIRouter(prefix="/static", include_in_schema=False, route_class=TransactionRoute)


@router.get("/{file_name}")
async def get_stylesheet(file_name: Literal["base.css", "components.css"]) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / file_name, headers=CACHE_HEADERS)


@router.get("/fonts/{name}")
async def get_font(name: Literal["Roboto", "RobotoMedium", "RobotoBold"]) -> FileResponse:
    return FileResponse(font_files[name], headers=CACHE_HEADERS)
