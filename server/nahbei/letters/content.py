"""Assembles each file in `content/letters/types/` and the shared parts into one definition."""

from collections.abc import Iterator
from datetime import date
from pathlib import Path
from typing import Any

from jinja2 import TemplateSyntaxError, meta
from pydantic import ValidationError
from sqlmodel import Session, select

from nahbei.benefits.placeholders import list_known_placeholders, list_text_problems
from nahbei.core.content import (
    CONTENT_DIRECTORY,
    ContentError,
    read_content_file,
    store_content_rows,
)
from nahbei.letters.calculations import VARIABLE_NAMES
from nahbei.letters.context import FACT_NAMES
from nahbei.letters.definition import BlockTemplate, LetterTypeDefinition
from nahbei.letters.models import LetterType
from nahbei.letters.rendering import create_environment

LETTERS_DIRECTORY = CONTENT_DIRECTORY / "letters"

RawMapping = dict[str, Any]


def read_definitions(directory: Path = LETTERS_DIRECTORY) -> list[LetterTypeDefinition]:
    frames = read_content_file(directory / "frames.yaml", dict[str, RawMapping])
    advice = read_content_file(directory / "advice.yaml", dict[str, RawMapping])
    passages = read_content_file(directory / "passages.yaml", dict[str, str])
    steps = {
        step["id"]: step
        for path in (directory / "steps").glob("*.yaml")
        for step in read_content_file(path, list[RawMapping])
    }

    def resolve_step(entry: str | RawMapping) -> RawMapping:
        if isinstance(entry, str):
            return steps[entry]
        return {**steps[entry["include"]], "when": entry["when"]} if "include" in entry else entry

    def assemble_definition(own: RawMapping) -> LetterTypeDefinition:
        frame = frames[own.pop("frame")]
        data = {**frame, **own, "passages": passages}
        data["steps"] = [resolve_step(entry) for entry in frame["steps"] + own["steps"]]
        for key in ("advice", "enclosures", "followUps"):
            data[key] = own.get(key, []) + frame.get(key, [])
        data["advice"] = [
            advice[item] if isinstance(item, str) else item for item in data["advice"]
        ]
        return LetterTypeDefinition.model_validate(data, extra="forbid")

    definitions = []
    for path in sorted((directory / "types").glob("*.yaml")):
        try:
            definitions.append(assemble_definition(read_content_file(path, RawMapping)))
        except KeyError as error:
            raise ContentError(f"{path}: missing key or unknown shared part {error}") from error
        except ValidationError as error:
            raise ContentError(f"{path}: {error}") from error
    return definitions


def load_letter_types(session: Session, *, overwrite: bool) -> int:
    rows = [
        LetterType(code=definition.code, definition=definition.model_dump(mode="json"))
        for definition in read_definitions()
    ]
    return store_content_rows(session, rows, key_fields=("code",), overwrite=overwrite)


def check_letter_types(session: Session, today: date) -> list[str]:
    problems = []
    known_placeholders = list_known_placeholders(session)
    for row in session.exec(select(LetterType)):
        try:
            definition = LetterTypeDefinition.model_validate(row.definition)
            row_problems = [f"unknown name '{name}'" for name in _find_unknown_names(definition)]
            trap_texts = [
                text for trap in definition.traps for text in (trap.text.de, trap.text.en)
            ]
            row_problems += list_text_problems(trap_texts, known_placeholders=known_placeholders)
        except (ValidationError, TemplateSyntaxError) as error:
            row_problems = [str(error)]
        problems += [f"letter_type '{row.code}': {problem}" for problem in row_problems]
    return problems


def _find_unknown_names(definition: LetterTypeDefinition) -> list[str]:
    """Return the names in conditions, subject and body that no field, fact or calculation has."""
    environment = create_environment(definition.passages)
    used_names = {
        name
        for source in _list_template_sources(definition)
        for name in meta.find_undeclared_variables(environment.parse(source))
    }
    used_names.update(name for step in definition.steps for name in step.when)
    used_names.update(name for field in definition.get_fields() for name in field.when)
    field_names = {field.name for field in definition.get_fields()}
    return sorted(
        used_names - field_names - FACT_NAMES - VARIABLE_NAMES - {"item", "labels", "today"}
    )


def _list_template_sources(definition: LetterTypeDefinition) -> Iterator[str]:
    yield definition.subject
    for entry in definition.body:
        blocks = [entry] if isinstance(entry, BlockTemplate) else entry.blocks
        yield from (block.text for block in blocks)
