from nahbei.core.errors import ConflictError, ForbiddenError
from nahbei.profiles.models import CircleRole


class RoleRequiredError(ForbiddenError):
    code = "role_required"

    def __init__(self, minimum_role: CircleRole) -> None:
        super().__init__(f"This action needs the role '{minimum_role}'")


class OwnerHealthConsentRequiredError(ForbiddenError):
    code = "owner_health_consent_required"

    def __init__(self) -> None:
        super().__init__("The profile's owner has not consented to the processing of health data")


class ProfileLimitReachedError(ConflictError):
    code = "profile_limit_reached"

    def __init__(self, limit: int) -> None:
        super().__init__(f"A user can own at most {limit} profiles")
