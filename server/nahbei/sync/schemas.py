from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.json_schema import SkipJsonSchema

from nahbei.benefits.schemas import BenefitCode, BenefitTrackingValue
from nahbei.core.schemas import ApiModel
from nahbei.guidance.schemas import StepId
from nahbei.logbook.schemas import (
    EntryDeletion,
    EntrySave,
    LogbookCursor,
    LogbookPage,
    TaskStateChange,
)

MAX_MUTATION_COUNT = 50


class ArticleStepChange(ApiModel):
    kind: Literal["set_article_step"]
    article_id: UUID
    step_id: StepId
    is_done: bool


class ArticleBookmarkChange(ApiModel):
    kind: Literal["set_article_bookmark"]
    article_id: UUID
    bookmarked: bool


class BenefitTrackingChange(ApiModel):
    kind: Literal["save_benefit_tracking"]
    profile_id: UUID
    benefit_code: BenefitCode
    value: BenefitTrackingValue


ProfileChange = EntrySave | EntryDeletion | TaskStateChange | BenefitTrackingChange
Change = ProfileChange | ArticleStepChange | ArticleBookmarkChange


def replace_invalid_with_none(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError:
        return None


class Mutation(ApiModel):
    mutation_id: UUID
    # When the user made the change, on the phone's clock.
    updated_at: AwareDatetime
    # None stands for an invalid change, which is refused alone instead of failing the request.
    change: Annotated[
        Annotated[Change, Field(discriminator="kind")] | SkipJsonSchema[None],
        WrapValidator(replace_invalid_with_none),
    ]


class SyncRequest(ApiModel):
    # The phone's clock at sending, from which the server derives that clock's offset.
    sent_at: AwareDatetime
    mutations: Annotated[list[Mutation], Field(max_length=MAX_MUTATION_COUNT)]
    cursors: list[LogbookCursor]


class MutationResult(ApiModel):
    """`error_code` is null for an applied mutation."""

    mutation_id: UUID
    error_code: str | None


class SyncResponse(ApiModel):
    results: list[MutationResult]
    # Every profile that the user may see. The phone erases the others.
    profile_ids: list[UUID]
    # The next changes of one profile, or null if the phone is up to date.
    page: LogbookPage | None
    has_more: bool
