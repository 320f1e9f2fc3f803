from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlmodel import col

from nahbei.accounts.credentials import confirm_password
from nahbei.accounts.dependencies import CurrentUser, LockedUser
from nahbei.accounts.schemas import PasswordConfirmation
from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.pagination import split_page
from nahbei.core.routing import TransactionRoute
from nahbei.privacy import deletion, export, health_data, history, sharing
from nahbei.privacy.models import AccessEvent, AccessKind
from nahbei.privacy.schemas import (
    AccessEventPage,
    DataSummary,
    DeletionRequestPublic,
    ProfileSharing,
)
from nahbei.profiles.access import require_role
from nahbei.profiles.dependencies import MemberAccess, OwnedProfile, OwnerAccess
from nahbei.profiles.models import CircleRole

HISTORY_PAGE_SIZE = 50
EXPORT_MAIL_LIMIT = "5 per hour"

router = APIRouter(tags=["privacy"], route_class=TransactionRoute)


@router.get("/profiles/{profile_id}/sharing")
def get_sharing(access: MemberAccess, session: DatabaseSession, now: Now) -> ProfileSharing:
    return sharing.get_sharing(session, access=access, now=now)


@router.delete("/profiles/{profile_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(
    user_id: UUID, access: MemberAccess, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    """The owner removes a member, or a member leaves."""
    is_leaving = user_id == user.id
    if not is_leaving:
        require_role(access, CircleRole.OWNER)
    kind = AccessKind.MEMBER_LEFT if is_leaving else AccessKind.MEMBER_REMOVED
    sharing.remove_member(
        session, profile_id=access.profile.id, user_id=user_id, kind=kind, now=now
    )


@router.delete(
    "/profiles/{profile_id}/provider-access/{provider_id}", status_code=HTTPStatus.NO_CONTENT
)
def end_provider_access(
    provider_id: UUID, profile: OwnedProfile, session: DatabaseSession, now: Now
) -> None:
    """Cancel what can be cancelled with this provider, and hide all contact data from it."""
    sharing.end_provider_access(session, profile_id=profile.id, provider_id=provider_id, now=now)


@router.get("/profiles/{profile_id}/access-history")
def list_access_history(
    profile: OwnedProfile,
    session: DatabaseSession,
    cursor: Annotated[int | None, Query(ge=1, le=2**31)] = None,
) -> AccessEventPage:
    """List the events, newest first."""
    conditions = [col(AccessEvent.id) < cursor] if cursor else []
    events = history.list_access_events(
        session, *conditions, profile_id=profile.id, limit=HISTORY_PAGE_SIZE + 1
    )
    items, next_cursor = split_page(
        events, page_size=HISTORY_PAGE_SIZE, get_cursor=lambda event: event.id
    )
    return AccessEventPage(items=items, next_cursor=next_cursor)


@router.delete("/profiles/{profile_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_profile(access: OwnerAccess, session: DatabaseSession, now: Now) -> None:
    """Hide the profile, cancel its bookings, tell its members and have the worker purge it."""
    deletion.delete_profile(session, profile_id=access.profile.id, now=now)


@router.get("/me/data-summary")
def get_data_summary(user: CurrentUser, session: DatabaseSession) -> DataSummary:
    return DataSummary(
        categories=export.count_rows_by_category(session, user_id=user.id),
        health_item_count=health_data.count_health_items(session, user_id=user.id),
    )


@router.delete("/me/health-data", status_code=HTTPStatus.NO_CONTENT)
def delete_health_data(user: LockedUser, session: DatabaseSession) -> None:
    """Delete what the withdrawal of the health consent has hidden."""
    health_data.delete_health_data(session, user=user)


@router.post("/me/export", response_model=dict[str, Any])
def download_export(user: LockedUser, session: DatabaseSession, context: Context) -> Response:
    return export.create_export_response(session, user=user, context=context)


@router.post("/me/export/mail", status_code=HTTPStatus.NO_CONTENT)
def mail_export_link(
    user: LockedUser, session: DatabaseSession, context: Context, now: Now
) -> None:
    """Mail a link that yields the export for 24 hours, after the password."""
    context.adapters.rate_limiter.enforce(EXPORT_MAIL_LIMIT, action="mail_export", subject=user.id)
    export.send_export_link(session, user=user, now=now, settings=context.settings)


@router.post("/me/deletion", status_code=HTTPStatus.ACCEPTED)
def delete_account(
    body: PasswordConfirmation,
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> DeletionRequestPublic:
    """End all sign-ins, hide the user's data and schedule its purge."""
    confirm_password(user=user, password=body.password, context=context)
    request = deletion.delete_account(session, user=user, now=now)
    return DeletionRequestPublic.model_validate(request)
