"""Builds the development server: the product's application with stand-ins and demo data."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from fastapi import FastAPI
from sqlalchemy import Engine

from dev.database import load_content
from dev.demo.seed import seed_demo_data
from dev.router import create_dev_router
from dev.stand_ins import StandIns
from nahbei.core.adapters import AppContext
from nahbei.core.engine import enable_encryption
from nahbei.core.settings import Settings
from nahbei.main import create_app


@contextmanager
def open_dev_app(
    engine: Engine, settings: Settings, *, start_time: datetime | None = None
) -> Iterator[FastAPI]:
    """Fill the migrated database of `engine`, and yield the application while its jobs run."""
    stand_ins = StandIns()
    if start_time is not None:
        stand_ins.clock.set_now(start_time)
    context = AppContext(settings, stand_ins.create_adapters(enable_encryption(engine, settings)))
    load_content(engine)
    seed_demo_data(context)
    app = create_app(settings, context.adapters)
    app.include_router(create_dev_router(stand_ins))
    with stand_ins.job_runner.run_in_background(context):
        yield app
