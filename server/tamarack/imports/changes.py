"""What an import will write."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any

from tamarack.content.models import ContentRecord
from tamarack.imports.drafts import Draft, Record
from tamarack.imports.matching import Matches
from tamarack.imports.schemas import Outcome
from tamarack.imports.text import clean_text, collapse_whitespace


@dataclass
class Change:
    outcome: Outcome
    record: ContentRecord
    # For an update, the attributes that differ.
    values: dict[str, Any] = field(default_factory=dict)
    # True for a side effect that is not counted, such as a new region for a property.
    is_supporting: bool = False

    def get_value(self, name: str) -> Any:
        """Return the attribute as it will be after the import, or None if there is none."""
        return self.values[name] if name in self.values else getattr(self.record, name, None)


def is_same_value(current: Any, imported: Any) -> bool:
    if isinstance(current, str) and isinstance(imported, str):
        # Reading normalizes whitespace, which must not make an exported record differ.
        return collapse_whitespace(clean_text(current)) == collapse_whitespace(imported)
    return bool(current == imported)


def build_changes(drafts: Iterable[Draft[Record]], matches: Matches[Record]) -> list[Change]:
    changes = []
    for draft in drafts:
        record = matches.get(draft)
        if record is None:
            changes.append(Change(Outcome.CREATED, draft.record))
            continue
        values = {
            name: getattr(draft.record, name)
            for name in sorted(draft.stated)
            if not is_same_value(getattr(record, name), getattr(draft.record, name))
        }
        changes.append(Change(Outcome.UPDATED if values else Outcome.UNCHANGED, record, values))
    return changes
