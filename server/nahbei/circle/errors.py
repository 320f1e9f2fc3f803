from nahbei.core.errors import AppError, ConflictError, ForbiddenError


class AlreadyMemberError(ConflictError):
    code = "already_member"

    def __init__(self) -> None:
        super().__init__("Already in this circle")


class AlreadyInvitedError(ConflictError):
    code = "already_invited"

    def __init__(self) -> None:
        super().__init__("An unexpired invite to this address exists")


class CircleFullError(ConflictError):
    code = "circle_full"

    def __init__(self, limit: int) -> None:
        super().__init__(f"A circle holds at most {limit} members and unexpired invites")


class OwnerRoleFixedError(ConflictError):
    code = "owner_role_fixed"

    def __init__(self) -> None:
        super().__init__("The role of the profile's owner cannot be changed")


class InviteEmailMismatchError(ForbiddenError):
    code = "invite_email_mismatch"

    def __init__(self) -> None:
        super().__init__("The invite was sent to another address than the user's")


class InviteEmailUnverifiedError(ForbiddenError):
    code = "invite_email_unverified"

    def __init__(self) -> None:
        super().__init__("This invite can only be accepted with a verified address")


class InvalidInviteError(AppError):
    """Nobody can accept this token."""

    status_code = 410


class InviteNotFoundError(InvalidInviteError):
    status_code = 404
    code = "invite_not_found"

    def __init__(self) -> None:
        super().__init__("No invite has this token")


class InviteExpiredError(InvalidInviteError):
    code = "invite_expired"

    def __init__(self) -> None:
        super().__init__("Invite expired")


class InviteUsedError(InvalidInviteError):
    code = "invite_used"

    def __init__(self) -> None:
        super().__init__("The invite has already been accepted")


class InviteRevokedError(InvalidInviteError):
    code = "invite_revoked"

    def __init__(self) -> None:
        super().__init__("The invite was revoked or replaced")
