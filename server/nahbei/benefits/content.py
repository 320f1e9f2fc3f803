"""Loads `content/benefits/`. An entry holds shared fields, and each of its `versions` is a row."""

from pathlib import Path

from pydantic import BaseModel, Field, ValidationError
from sqlmodel import Session, col, select

from nahbei.benefits.models import Benefit, BenefitRate
from nahbei.benefits.schemas import BenefitFields
from nahbei.core.content import (
    CONTENT_DIRECTORY,
    ContentError,
    read_content_file,
    store_content_rows,
)

# Leaves room for rows that editors put in between.
SORT_INDEX_STEP = 10


class BenefitContent(BenefitFields):
    rates: dict[int, int] = Field(default_factory=dict)


class VersionList(BaseModel):
    versions: list[dict[str, object]]


def read_benefit_files() -> list[BenefitContent]:
    entries = [
        (path, entry)
        for path in sorted((CONTENT_DIRECTORY / "benefits").glob("*.yaml"))
        for entry in read_content_file(path, list[dict[str, object]])
    ]
    return [
        benefit
        for index, (path, entry) in enumerate(entries, start=1)
        for benefit in _expand_versions(path, {"sort_index": index * SORT_INDEX_STEP, **entry})
    ]


def load_benefits(session: Session, *, overwrite: bool) -> int:
    contents = read_benefit_files()
    benefits = [
        Benefit(**content.model_dump(by_alias=False, exclude={"rates"})) for content in contents
    ]
    benefit_count = store_content_rows(
        session, benefits, key_fields=("code", "valid_from"), overwrite=overwrite
    )
    # Rates would take precedence over an `amount_cents` that an editor has set.
    rated_benefits = session.exec(select(Benefit).where(col(Benefit.amount_cents).is_(None)))
    ids = {(benefit.code, benefit.valid_from): benefit.id for benefit in rated_benefits}
    rates = [
        BenefitRate(benefit_id=benefit_id, care_level=care_level, amount_cents=amount_cents)
        for content in contents
        if (benefit_id := ids.get((content.code, content.valid_from)))
        for care_level, amount_cents in content.rates.items()
    ]
    return benefit_count + store_content_rows(
        session, rates, key_fields=("benefit_id", "care_level"), overwrite=overwrite
    )


def _expand_versions(path: Path, entry: dict[str, object]) -> list[BenefitContent]:
    shared_fields = {name: value for name, value in entry.items() if name != "versions"}
    try:
        return [
            BenefitContent.model_validate({**shared_fields, **version}, extra="forbid")
            for version in VersionList.model_validate(entry).versions
        ]
    except ValidationError as error:
        raise ContentError(f"{path}, benefit '{entry.get('code')}': {error}") from error
