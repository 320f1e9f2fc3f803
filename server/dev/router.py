"""Routes that exist only on the development server."""

from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from pydantic import AwareDatetime, BaseModel

from dev import benefit_rates
from dev.demo.family import DEMO_LOGINS, DemoLogin
from dev.fakes import PushMessage
from dev.stand_ins import StandIns
from nahbei.core.adapters import MailMessage
from nahbei.core.dependencies import Context

templates = Jinja2Templates(Path(__file__).parent / "templates")


class ClockState(BaseModel):
    now: AwareDatetime


def create_dev_router(stand_ins: StandIns) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    router.include_router(benefit_rates.router)

    @router.get("/clock")
    def get_clock() -> ClockState:
        return ClockState(now=stand_ins.clock.get_now())

    @router.put("/clock")
    def set_clock(body: ClockState, context: Context) -> ClockState:
        """Move the clock, then run what has become due."""
        stand_ins.clock.set_now(body.now)
        stand_ins.job_runner.run_once(context)
        return get_clock()

    @router.get("/mailbox")
    def show_mailbox(request: Request) -> HTMLResponse:
        values = {"messages": stand_ins.mailbox.messages[::-1]}
        headers = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}
        return templates.TemplateResponse(request, "mailbox.html", values, headers=headers)

    @router.get("/mailbox.json")
    def list_mail_messages() -> list[MailMessage]:
        return stand_ins.mailbox.messages

    @router.get("/push.json")
    def list_push_messages() -> list[PushMessage]:
        return stand_ins.push_sender.messages

    @router.get("/logins")
    def list_demo_logins() -> list[DemoLogin]:
        return DEMO_LOGINS

    return router
