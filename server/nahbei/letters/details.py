"""Remembers answers for a profile's later letters, so that nothing is asked twice."""

from datetime import date

from pydantic.alias_generators import to_camel
from sqlmodel import Session

from nahbei.letters.definition import LetterTypeDefinition
from nahbei.letters.models import LetterDetails
from nahbei.letters.values import LetterValues
from nahbei.profiles.models import CareProfile
from nahbei.profiles.schemas import ProfileDetails
from nahbei.profiles.service import update_profile

# The profile stores these answers, because benefits and deadlines depend on them too.
PROFILE_ATTRIBUTES = {"birth_date", "insurance_type", "has_beihilfe", "living_situation"}
PROFILE_FIELD_NAMES = {to_camel(name) for name in PROFILE_ATTRIBUTES}


def get_profile_values(profile: CareProfile) -> LetterValues:
    details = ProfileDetails.model_validate(profile)
    return details.model_dump(mode="json", include=PROFILE_ATTRIBUTES, exclude_none=True)


def get_remembered_values(session: Session, *, profile: CareProfile) -> LetterValues:
    details = session.get(LetterDetails, profile.id)
    postcode: LetterValues = {"insuredPostcode": profile.postcode} if profile.postcode else {}
    return {**postcode, **(details.values if details else {}), **get_profile_values(profile)}


def remember_values(
    session: Session,
    *,
    profile: CareProfile,
    definition: LetterTypeDefinition,
    values: LetterValues,
    today: date,
) -> None:
    remembered = {
        field.name: values[field.name]
        for step in definition.steps
        for field in step.fields
        if field.name in values and (step.skip_when_known or field.is_remembered)
    }
    profile_values = {
        name: remembered.pop(name) for name in PROFILE_FIELD_NAMES & remembered.keys()
    }
    if not profile_values.items() <= get_profile_values(profile).items():
        changes = ProfileDetails.model_validate(profile_values)
        update_profile(session, profile=profile, changes=changes, today=today)

    details = session.get(LetterDetails, profile.id) or LetterDetails(
        profile_id=profile.id, values={}
    )
    merged = {**details.values, **remembered}
    for field in definition.get_fields():
        if field.is_asked_again_if_empty and not merged.get(field.name):
            merged.pop(field.name, None)
    details.values = merged
    session.add(details)
