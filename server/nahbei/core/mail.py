"""Plain-text mail, sent through the job table."""

from collections.abc import Mapping
from datetime import datetime
from pathlib import Path
from uuid import uuid4

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape
from sqlmodel import Session

from nahbei.core.adapters import AppContext, MailMessage
from nahbei.core.jobs import MESSAGE_RETRY_PERIOD, JobPayload, enqueue_job
from nahbei.core.schemas import Language
from nahbei.core.settings import Operator

SEND_MAIL_JOB = "send_mail"

_templates = Environment(
    loader=FileSystemLoader(Path(__file__).parents[1]),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def enqueue_mail(
    session: Session,
    *,
    to: str,
    template: str,
    language: Language,
    values: Mapping[str, object],
    now: datetime,
) -> None:
    """Render `template` with `values` and send it once `session` has committed.

    The template "accounts/verify_email" is `nahbei/accounts/templates/verify_email.de.txt` or
    `.en.txt`. It holds the subject, an empty line and the body.
    """
    feature_name, template_name = template.split("/")
    template_path = f"{feature_name}/templates/{template_name}.{language}.txt"
    subject, _, body = _templates.get_template(template_path).render(values).partition("\n\n")
    payload = {"id": uuid4().hex, "to": to, "subject": " ".join(subject.split()), "body": body}
    enqueue_job(
        session, kind=SEND_MAIL_JOB, payload=payload, now=now, retry_period=MESSAGE_RETRY_PERIOD
    )


def send_mail(session: Session, context: AppContext, payload: JobPayload) -> None:
    text = f"{payload['body'].rstrip()}\n\n{_format_signature(context.settings.operator)}"
    message = MailMessage(id=payload["id"], to=payload["to"], subject=payload["subject"], text=text)
    context.adapters.mail_sender.send(message)


def _format_signature(operator: Operator) -> str:
    address = f"{operator.street}, {operator.postcode} {operator.city}"
    return f"-- \nNahbei · {operator.name}\n{address}\n{operator.email}\n"
