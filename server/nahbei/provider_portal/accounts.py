"""Provider accounts, their passwords and their sign-ins."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, delete, select

from nahbei.accounts.errors import EmailTakenError
from nahbei.accounts.passwords import hash_password
from nahbei.accounts.sign_in import verify_password_attempt
from nahbei.core.adapters import AppContext
from nahbei.core.errors import InvalidInputError
from nahbei.core.mail import enqueue_mail
from nahbei.core.schemas import Language
from nahbei.core.settings import Settings
from nahbei.core.tokens import generate_token, hash_token
from nahbei.provider_portal.models import ProviderAccount, ProviderSession
from nahbei.providers.models import Provider

SESSION_LIFETIME = timedelta(hours=12)
INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)


def find_account(session: Session, *, email: str) -> ProviderAccount | None:
    return session.exec(select(ProviderAccount).where(ProviderAccount.email == email)).first()


def create_account(
    session: Session, *, provider: Provider, email: str, now: datetime, settings: Settings
) -> None:
    """Create the account unless it exists, and mail a link to set its password."""
    account = find_account(session, email=email)
    if account is None:
        account = ProviderAccount(provider_id=provider.id, email=email, created_at=now)
        session.add(account)
    elif account.provider_id != provider.id:
        raise EmailTakenError
    send_password_link(session, account=account, now=now, settings=settings)


def send_password_link(
    session: Session, *, account: ProviderAccount, now: datetime, settings: Settings
) -> None:
    """Mail a link that works once. It replaces any earlier link."""
    is_invitation = account.password_hash is None
    token = generate_token()
    account.password_token_hash = hash_token(token)
    account.password_token_expires_at = now + (
        INVITATION_LIFETIME if is_invitation else RESET_LIFETIME
    )
    values = {
        "provider_name": session.get_one(Provider, account.provider_id).name,
        "password_url": settings.build_public_url(f"/provider/password/{token}"),
        "portal_url": settings.build_public_url("/provider"),
    }
    enqueue_mail(
        session,
        to=account.email,
        template=f"provider_portal/{'invitation' if is_invitation else 'password_reset'}",
        language=Language.GERMAN,
        values=values,
        now=now,
    )


def lock_account_by_token(session: Session, *, token: str, now: datetime) -> ProviderAccount | None:
    return session.exec(
        select(ProviderAccount)
        .where(ProviderAccount.password_token_hash == hash_token(token))
        .where(col(ProviderAccount.password_token_expires_at) > now)
        .with_for_update()
    ).first()


def set_password(
    session: Session, *, account: ProviderAccount, password: str, settings: Settings
) -> None:
    """Set the password, use up the mailed link, and end all sign-ins."""
    account.password_hash = hash_password(password, settings=settings)
    account.password_token_hash = None
    account.password_token_expires_at = None
    session.exec(delete(ProviderSession).where(col(ProviderSession.account_id) == account.id))


def authenticate_account(
    session: Session, *, email: str, password: str, context: AppContext
) -> ProviderAccount:
    account = find_account(session, email=email)
    password_hash = account.password_hash if account else None
    is_match = verify_password_attempt(
        password, password_hash, action="provider_sign_in", subject=email, context=context
    )
    if account is None or not is_match:
        raise InvalidInputError({"password": "invalid_credentials"})
    return account


def start_provider_session(session: Session, *, account: ProviderAccount, now: datetime) -> str:
    """Return the value of the cookie that identifies the new sign-in."""
    token = generate_token()
    session.add(
        ProviderSession(
            token_hash=hash_token(token), account_id=account.id, expires_at=now + SESSION_LIFETIME
        )
    )
    return token


def end_provider_session(session: Session, *, token: str) -> None:
    token_hash = hash_token(token)
    session.exec(delete(ProviderSession).where(col(ProviderSession.token_hash) == token_hash))


def find_signed_in_provider(session: Session, *, token: str, now: datetime) -> Provider | None:
    return session.exec(
        select(Provider)
        .join(ProviderAccount)
        .join(ProviderSession)
        .where(ProviderSession.token_hash == hash_token(token), ProviderSession.expires_at > now)
    ).first()


def delete_expired_provider_sessions(session: Session, context: AppContext) -> None:
    now = context.adapters.clock.get_now()
    session.exec(delete(ProviderSession).where(col(ProviderSession.expires_at) <= now))
