from typing import Annotated

import typer
from sqlmodel import select

from nahbei.accounts.errors import EmailTakenError
from nahbei.accounts.schemas import normalize_email
from nahbei.core.clock import SystemClock
from nahbei.core.commands import (
    load_settings,
    open_content_transaction,
    open_personal_data_transaction,
)
from nahbei.core.settings import Settings
from nahbei.provider_portal import accounts
from nahbei.providers.importing.cell_parsers import normalize_external_id
from nahbei.providers.models import Provider


def create_provider_account(
    external_id: Annotated[str, typer.Argument(help="The provider's id in the import file.")],
    email: str,
) -> None:
    """Create a login for the provider's pages, and mail a link to set its password."""
    address = _parse_email(email)
    settings = load_settings(Settings)
    with open_personal_data_transaction(settings) as session:
        has_external_id = Provider.external_id == normalize_external_id(external_id)
        provider = session.exec(select(Provider).where(has_external_id)).first()
        if provider is None:
            raise SystemExit(f"No provider has the id '{external_id}'. Import it first.")
        now = SystemClock().get_now()
        try:
            accounts.create_account(
                session, provider=provider, email=address, now=now, settings=settings
            )
        except EmailTakenError:
            raise SystemExit(f"{address} is the login of another provider.") from None
    typer.echo(f"The worker will mail {address} a link to set the password for {provider.name}.")


def delete_provider_account(email: str) -> None:
    """Delete a login for the provider's pages, which also ends its sign-ins."""
    address = _parse_email(email)
    with open_content_transaction() as session:
        account = accounts.find_account(session, email=address)
        if account is None:
            raise SystemExit(f"No provider account has the address {address}.")
        session.delete(account)
    typer.echo(f"Deleted the account {address}.")


def _parse_email(text: str) -> str:
    try:
        return normalize_email(text.strip())
    except ValueError:
        raise SystemExit(f"'{text}' is not an e-mail address.") from None
