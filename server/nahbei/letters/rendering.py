"""Fills a letter type's template. Structure comes from the definition alone, never from answers."""

import re
from collections.abc import Iterator, Mapping, Sequence
from datetime import date

from jinja2 import DictLoader
from jinja2.sandbox import ImmutableSandboxedEnvironment

from nahbei.core.formatting import NO_BREAK_SPACE, format_date
from nahbei.core.schemas import LocalizedText
from nahbei.letters.definition import BlockTemplate, LetterTypeDefinition
from nahbei.letters.document import LetterBlock, LetterDocument, LetterReference
from nahbei.letters.fields import LetterField, LetterFieldKind, LetterItemField, LetterOption
from nahbei.letters.formatting import FILTERS
from nahbei.letters.values import LetterValue, LetterValues, get_items, is_satisfied

SALUTATION = "Sehr geehrte Damen und Herren,"
CLOSING = "Mit freundlichen Grüßen"
# The options ticked in a field of this name are listed under "Anlagen".
ENCLOSURES_FIELD_NAME = "enclosures"

TemplateContext = Mapping[str, object]


def create_environment(passages: Mapping[str, str]) -> ImmutableSandboxedEnvironment:
    # The output is plain text, so nothing is escaped here; `nahbei.pdf.blocks` escapes it.
    environment = ImmutableSandboxedEnvironment(
        loader=DictLoader(passages), finalize=lambda value: "" if value is None else value
    )
    environment.filters.update(FILTERS)
    return environment


def render_document(
    definition: LetterTypeDefinition, *, values: LetterValues, today: date
) -> LetterDocument:
    """Return the wording for `values`: the validated answers, facts and calculated figures."""
    environment = create_environment(definition.passages)
    context = {**_add_labels(definition.get_fields(), values), "today": today.isoformat()}

    def render_text(source: str, text_context: TemplateContext = context) -> str:
        return _normalize_spaces(environment.from_string(source).render(text_context))

    blocks = (
        LetterBlock(style=template.style, text=render_text(template.text, block_context))
        for template, block_context in _expand_body(definition, values, context)
    )
    references = [
        *(
            LetterReference(label=reference.label, text=render_text(reference.text))
            for reference in definition.references
        ),
        LetterReference(label="Datum", text=format_date(today)),
    ]
    return LetterDocument(
        sender=[line for line in map(render_text, definition.sender) if line],
        recipient=[line for line in map(render_text, definition.recipient) if line],
        references=[reference for reference in references if reference.text],
        subject=render_text(definition.subject),
        salutation=SALUTATION,
        body=[block for block in blocks if block.text],
        closing=CLOSING,
        signature=render_text(definition.signature),
        enclosures=_list_enclosures(definition, values),
    )


def get_selected_options(field: LetterItemField, value: LetterValue) -> list[LetterOption]:
    selected_values = value if isinstance(value, list) else [value]
    return [option for option in field.options if option.value in selected_values]


def _add_labels(
    fields: Sequence[LetterItemField], values: Mapping[str, LetterValue]
) -> TemplateContext:
    """Return `values` with `labels`, the German label or labels of each choice."""
    labels: dict[str, str | list[str]] = {}
    for field in fields:
        texts = [option.label.de for option in get_selected_options(field, values.get(field.name))]
        if texts:
            labels[field.name] = texts[0] if field.kind is LetterFieldKind.CHOICE else texts
    return {**values, "labels": labels}


def _expand_body(
    definition: LetterTypeDefinition, values: LetterValues, context: TemplateContext
) -> Iterator[tuple[BlockTemplate, TemplateContext]]:
    fields = {field.name: field for field in definition.get_fields()}
    for entry in definition.body:
        if isinstance(entry, BlockTemplate):
            yield entry, context
            continue
        for item in _list_template_items(fields[entry.for_each], values.get(entry.for_each)):
            for template in entry.blocks:
                yield template, {**context, "item": item}


def _list_template_items(field: LetterField, value: LetterValue) -> Sequence[object]:
    if field.kind is LetterFieldKind.LIST:
        return [_add_labels(field.fields, item) for item in get_items(value)]
    return [option.label.de for option in get_selected_options(field, value)]


def _list_enclosures(definition: LetterTypeDefinition, values: LetterValues) -> list[LocalizedText]:
    ticked_labels = [
        option.label
        for field in definition.get_fields()
        if field.name == ENCLOSURES_FIELD_NAME
        for option in get_selected_options(field, values.get(field.name))
    ]
    return ticked_labels + [
        enclosure.label
        for enclosure in definition.enclosures
        if is_satisfied(enclosure.when, values)
    ]


def _normalize_spaces(text: str) -> str:
    """Drop the spaces that template tags leave, and keep legal citations from breaking."""
    single_spaced = re.sub(" {2,}", " ", text).strip()
    return re.sub(r"(§|Abs\.|SGB) ", rf"\1{NO_BREAK_SPACE}", single_spaced)
