from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nahbei.core.dependencies import DatabaseSession, Now, Today
from nahbei.core.routing import TransactionRoute
from nahbei.profiles.dependencies import OwnedProfile
from nahbei.providers import shortlist
from nahbei.providers.checklist_schemas import (
    ChecklistTemplatePublic,
    ProviderChecklistPublic,
    ProviderChecklistValue,
)
from nahbei.providers.checklist_templates import list_valid_templates
from nahbei.providers.models import ProviderCategory
from nahbei.providers.schemas import ProviderPublic
from nahbei.providers.service import list_public_providers

router = APIRouter(tags=["providers"], route_class=TransactionRoute)


@router.get("/checklist-templates")
def list_checklist_templates(session: DatabaseSession) -> list[ChecklistTemplatePublic]:
    """List the questions for a visit and the client's rights, per provider category."""
    return list_valid_templates(session)


@router.get("/profiles/{profile_id}/shortlist")
def list_shortlist(
    profile: OwnedProfile, session: DatabaseSession, today: Today
) -> list[ProviderPublic]:
    """List the shortlisted providers, oldest first, with distances from the profile's postcode."""
    provider_ids = shortlist.list_shortlisted_ids(session, profile_id=profile.id)
    return list_public_providers(
        session, provider_ids=provider_ids, postcode=profile.postcode, today=today
    )


@router.put("/profiles/{profile_id}/shortlist/{provider_id}")
def add_to_shortlist(
    provider_id: UUID, profile: OwnedProfile, session: DatabaseSession, now: Now, today: Today
) -> list[ProviderPublic]:
    """Add a provider, once, and return the whole shortlist."""
    shortlist.add_entry(session, profile_id=profile.id, provider_id=provider_id, now=now)
    session.flush()
    return list_shortlist(profile, session, today)


@router.delete("/profiles/{profile_id}/shortlist/{provider_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_from_shortlist(
    provider_id: UUID, profile: OwnedProfile, session: DatabaseSession
) -> None:
    shortlist.delete_entry(session, profile_id=profile.id, provider_id=provider_id)


@router.get("/profiles/{profile_id}/provider-checklists")
def list_provider_checklists(
    profile: OwnedProfile, session: DatabaseSession
) -> list[ProviderChecklistPublic]:
    rows = shortlist.list_checklists(session, profile_id=profile.id)
    return [ProviderChecklistPublic.model_validate(row) for row in rows]


@router.put("/profiles/{profile_id}/provider-checklists/{provider_id}/{category}")
def save_provider_checklist(
    provider_id: UUID,
    category: ProviderCategory,
    body: ProviderChecklistValue,
    profile: OwnedProfile,
    session: DatabaseSession,
) -> ProviderChecklistPublic:
    row = shortlist.save_checklist(
        session, profile_id=profile.id, provider_id=provider_id, category=category, value=body
    )
    return ProviderChecklistPublic.model_validate(row)
