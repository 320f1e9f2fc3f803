"""Loads `content/benefits/`. An entry holds shared fields, and each of its `versions` is a row."""

from pathlib import Path
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError
from sqlmodel import Session, col, delete, select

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
    stored_keys = session.exec(select(Benefit.id, Benefit.code, col(Benefit.valid_from)))
    ids = {(code, valid_from): benefit_id for benefit_id, code, valid_from in stored_keys}
    for benefit, content in zip(benefits, contents, strict=True):
        stored_id = ids.get((benefit.code, benefit.valid_from))
        # Rates are written with their row only: in a row that an editor owns, they would
        # take precedence over its `amount_cents`.
        if stored_id is not None and (overwrite or stored_id == benefit.id):
            _replace_rates(session, benefit_id=stored_id, rates=content.rates)
    return benefit_count


def _replace_rates(session: Session, *, benefit_id: UUID, rates: dict[int, int]) -> None:
    session.exec(delete(BenefitRate).where(col(BenefitRate.benefit_id) == benefit_id))
    session.add_all(
        BenefitRate(benefit_id=benefit_id, care_level=care_level, amount_cents=amount_cents)
        for care_level, amount_cents in rates.items()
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
