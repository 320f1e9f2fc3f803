"""The production entry of the API: `uvicorn --factory nahbei.asgi:create_production_app`."""

from fastapi import FastAPI

from nahbei.core.commands import load_settings
from nahbei.main import create_app
from nahbei.production.adapters import create_production_adapters
from nahbei.production.logs import configure_logging
from nahbei.production.settings import ProductionSettings


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(ProductionSettings)
    return create_app(settings, create_production_adapters(settings))
