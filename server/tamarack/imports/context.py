"""The state of one import while it is being planned."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import TypeVar

from sqlalchemy.orm import Session

from tamarack.imports.columns import Column
from tamarack.imports.errors import RowError
from tamarack.imports.fields import ImportField
from tamarack.imports.readers.source import Row, Source
from tamarack.imports.schemas import ImportOptions, ImportStage, Rejection, ValueMapping
from tamarack.imports.text import collapse_whitespace, format_count, format_list, is_null, quote

Result = TypeVar("Result")
# Receives a stage and the completed fraction of that stage.
ProgressCallback = Callable[[ImportStage, float], None]

PROGRESS_INTERVAL_ROWS = 500
SPREADSHEET_ERRORS = frozenset({"#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"})


@dataclass
class PlanContext:
    session: Session
    source: Source
    options: ImportOptions
    report_progress: ProgressCallback
    rows: list[Row] = field(default_factory=list)
    columns: list[Column] = field(default_factory=list)
    fields: list[ImportField] = field(default_factory=list)
    # The header of each mapped field.
    headers: dict[str, str] = field(default_factory=dict)
    amenity_headers: list[str] = field(default_factory=list)
    value_mappings: list[ValueMapping] = field(default_factory=list)
    rejections: list[Rejection] = field(default_factory=list)
    rejected_rows: list[Row] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)
    # For each note about several rows, the number of rows with each name.
    row_notes: dict[str, Counter[str]] = field(default_factory=dict)

    def get_text(self, row: Row, field_name: str) -> str:
        """Return the cell of `field_name`, or "" if it is unmapped, blank or a null marker."""
        header = self.headers.get(field_name)
        text = "" if header is None else row.cells.get(header, "")
        return "" if is_null(text) else text

    def get_line(self, row: Row, field_name: str) -> str:
        return collapse_whitespace(self.get_text(row, field_name))

    def add_row_note(self, note: str, name: str) -> None:
        self.row_notes.setdefault(note, Counter())[name] += 1

    def reject(self, row: Row, error: RowError) -> None:
        header = self.headers.get(error.field or "")
        self.rejected_rows.append(row)
        self.rejections.append(
            Rejection(location=row.location, header=header, message=str(error), option=error.option)
        )

    def parse_rows(
        self, parse_row: Callable[[Row], Result], rows: Sequence[Row] | None = None
    ) -> list[Result]:
        """Return the result for each valid row, and reject the others."""
        rows = self.rows if rows is None else rows
        results = []
        for index, row in enumerate(rows):
            if index % PROGRESS_INTERVAL_ROWS == 0:
                self.report_progress(ImportStage.CHECKING, index / len(rows))
            try:
                self._check_row(row)
                results.append(parse_row(row))
            except RowError as error:
                self.reject(row, error)
        return results

    def get_all_notes(self) -> list[str]:
        row_notes = [
            f"{note} ({format_count(names.total(), 'row')}): {format_list(names)}."
            for note, names in self.row_notes.items()
        ]
        return [*self.source.notes, *self.notes, *row_notes]

    def _check_row(self, row: Row) -> None:
        if row.error:
            raise RowError(None, row.error)
        for field_name, header in self.headers.items():
            if (text := row.cells.get(header, "")) in SPREADSHEET_ERRORS:
                raise RowError(field_name, f"{quote(text)} is a spreadsheet error. Fix the cell.")
