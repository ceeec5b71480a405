"""Maps the distinct values of one column to their meaning."""

from collections import Counter
from collections.abc import Callable, Mapping

from tamarack.imports.columns import find_field
from tamarack.imports.context import PlanContext
from tamarack.imports.errors import FileError
from tamarack.imports.fields import FIELDS
from tamarack.imports.readers.source import Row
from tamarack.imports.schemas import MappedValue, ValueChoice, ValueMapping
from tamarack.imports.text import collapse_whitespace, format_list, get_name_key, is_null, quote
from tamarack.imports.vocabulary import YES, YES_NO, Vocabulary

# The target that leaves out every row with a value.
SKIP = "skip"
MAX_REPORTED_VALUES = 100


def get_chosen_targets(context: PlanContext, field_name: str) -> dict[str, str]:
    """Return the editor's targets for `field_name`, keyed by casefolded source value."""
    fields = FIELDS[context.options.kind]
    return {
        source.casefold(): target
        for name, targets in context.options.values.items()
        if find_field(fields, name).name == field_name
        for source, target in targets.items()
    }


def resolve_target(target: str, choices: Mapping[str, str]) -> str:
    """Accept the label of a choice in place of its value."""
    if not target or not choices or target in choices:
        return target
    for value, label in choices.items():
        if get_name_key(target) in (get_name_key(value), get_name_key(label)):
            return value
    raise FileError(f"{quote(target)} isn’t one of: {format_list(choices.values())}.", "values")


def count_values(rows: list[Row], headers: list[str]) -> Counter[str]:
    cells = (row.cells.get(header, "") for row in rows for header in headers)
    return Counter(collapse_whitespace(text) for text in cells if not is_null(text))


def map_values(
    context: PlanContext,
    field_name: str,
    suggest_target: Callable[[str], str | None],
    choices: Mapping[str, str],
    fallback_label: str,
    headers: list[str] | None = None,
) -> dict[str, str]:
    """Return the target of each recognized value, and add the mapping to the report.

    `choices` maps targets to labels, and is empty for free text. `headers` defaults to the
    column of `field_name`.
    """
    if headers is None:
        headers = [context.headers[field_name]] if field_name in context.headers else []
    chosen = {
        source: resolve_target(target, choices)
        for source, target in get_chosen_targets(context, field_name).items()
    }
    value_counts = count_values(context.rows, headers)
    targets = {
        source: chosen[source.casefold()] if source.casefold() in chosen else suggest_target(source)
        for source in value_counts
    }
    # Unrecognized values come first, since they need the editor's attention.
    sources = sorted(targets, key=lambda source: (bool(targets[source]), -value_counts[source]))
    if sources:
        context.value_mappings.append(
            ValueMapping(
                field=field_name,
                label=find_field(FIELDS[context.options.kind], field_name).label,
                header=", ".join(headers),
                choices=[ValueChoice(value=value, label=label) for value, label in choices.items()],
                fallback_label=fallback_label,
                values=[
                    MappedValue(
                        source=source,
                        row_count=value_counts[source],
                        target=targets[source] or None,
                    )
                    for source in sources[:MAX_REPORTED_VALUES]
                ],
            )
        )
    return {source: target for source, target in targets.items() if target}


def get_labels(vocabulary: Vocabulary) -> dict[str, str]:
    return {choice: term.label for choice, term in vocabulary.terms.items()}


def map_categories(context: PlanContext, field_name: str, vocabulary: Vocabulary) -> dict[str, str]:
    """Like `map_values`, and remove the rows whose value the editor chose to leave out."""
    choices = get_labels(vocabulary) | {SKIP: "Don’t import these rows"}
    targets = map_values(
        context, field_name, vocabulary.find_choice, choices, vocabulary.fallback_label
    )
    kept_rows = []
    for row in context.rows:
        source = context.get_line(row, field_name)
        if targets.get(source) == SKIP:
            context.add_row_note("Left out as you chose", quote(source))
        else:
            kept_rows.append(row)
    context.rows = kept_rows
    return targets


def map_flags(
    context: PlanContext, field_name: str, headers: list[str] | None = None
) -> dict[str, bool]:
    """Return the meaning of each recognized value of a yes/no column."""
    values = count_values(context.rows, headers or [context.headers.get(field_name, "")])
    # Among the codes 1, 2 and 3, a 1 need not mean yes.
    has_codes = any(value.isdecimal() and value not in ("0", "1") for value in values)

    def suggest_target(source: str) -> str | None:
        if source in ("✓", "✔"):
            return YES
        return None if has_codes and source.isdecimal() else YES_NO.find_choice(source)

    labels = get_labels(YES_NO)
    targets = map_values(
        context, field_name, suggest_target, labels, YES_NO.fallback_label, headers
    )
    return {source: target == YES for source, target in targets.items()}
