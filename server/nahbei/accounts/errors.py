from nahbei.core.errors import ConflictError, ForbiddenError, InvalidInputError


class InvalidCredentialsError(ForbiddenError):
    """Not a 401, which tells the app that its sign-in has ended."""

    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("The e-mail address or the password is wrong")


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"

    def __init__(self) -> None:
        super().__init__({"password": self.code})


class EmailNotVerifiedError(ConflictError):
    code = "email_not_verified"

    def __init__(self) -> None:
        super().__init__("The e-mail address is not verified")


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__({"code": self.code})


class EmailTakenError(ConflictError):
    code = "email_taken"

    def __init__(self) -> None:
        super().__init__("An account with this e-mail address exists", fields={"email": self.code})


class EmailAlreadyVerifiedError(ConflictError):
    code = "email_already_verified"

    def __init__(self) -> None:
        super().__init__("The e-mail address is already verified")


class HealthConsentRequiredError(ForbiddenError):
    code = "health_consent_required"

    def __init__(self) -> None:
        super().__init__("The user has not consented to the processing of health data")
