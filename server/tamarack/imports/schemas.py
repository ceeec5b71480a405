from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from tamarack.schemas import ApiModel, ShortText, reject_nul

FileText = Annotated[str, StringConstraints(max_length=5000), AfterValidator(reject_nul)]
Position = tuple[float, float]


class ImportKind(StrEnum):
    REGIONS = "regions"
    PROPERTIES = "properties"
    TRAILS = "trails"
    MAP_FEATURES = "map-features"
    EVENTS = "events"


class DateOrder(StrEnum):
    MONTH_FIRST = "month-first"
    DAY_FIRST = "day-first"


class ImportOptions(ApiModel):
    """The editor's choices. Whatever is absent is inferred from the file."""

    kind: ImportKind
    columns: dict[ShortText, FileText] = Field({}, description="Field to header; empty for none.")
    values: dict[ShortText, dict[FileText, ShortText]] = Field(
        {}, description="For each field, a value in the file to its meaning."
    )
    amenity_columns: list[FileText] | None = Field(None, description="Headers of yes/no columns.")
    property: ShortText | None = Field(None, description="The id or name, for every row.")
    region: ShortText | None = Field(None, description="The id or name, for every row.")
    layer: FileText | None = Field(None, description="A sheet, or a file in an archive.")
    crs: ShortText | None = Field(None, description="Such as `EPSG:26918`.")
    date_order: DateOrder | None = None
    skip_rejected: bool = False


class UploadQuery(ApiModel):
    file_name: Annotated[FileText, StringConstraints(min_length=1, max_length=255)]
    kind: ImportKind
    property: ShortText | None = None


class SourceColumn(ApiModel):
    header: str
    examples: list[str]
    is_yes_no: bool


class FieldMapping(ApiModel):
    field: str
    label: str
    is_required: bool
    header: str | None


class ValueChoice(ApiModel):
    value: str
    label: str


class MappedValue(ApiModel):
    source: str
    row_count: int
    target: str | None = Field(description="Null if the value is not recognized.")


class ValueMapping(ApiModel):
    field: str
    label: str
    header: str
    choices: list[ValueChoice] = Field(description="Empty if the target is free text.")
    fallback_label: str = Field(description="What an unrecognized value imports as.")
    values: list[MappedValue]


class Rejection(ApiModel):
    location: str = Field(description="Such as `Row 12`.")
    header: str | None
    message: str
    option: str | None = Field(description="The attribute of `ImportOptions` that may fix it.")


class Outcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


class ImportCounts(ApiModel):
    """`rejected` counts rows; the others count records, and a trail can span many rows."""

    created: int
    updated: int
    unchanged: int
    rejected: int


class PreviewRecord(ApiModel):
    name: str
    outcome: Outcome
    parent_name: str | None = Field(description="Its property, or a property's region.")
    changed_fields: list[str]
    position: list[float] | None = Field(description="`[lng, lat]`.")
    lines: list[list[list[float]]] = Field(description="Simplified.")


class ImportReport(ApiModel):
    problem: str | None = Field(description="Why nothing can be imported with these options.")
    problem_option: str | None = Field(description="The option that may fix `problem`.")
    layers: list[str]
    columns: list[SourceColumn]
    fields: list[FieldMapping]
    amenity_columns: list[str]
    value_mappings: list[ValueMapping]
    counts: ImportCounts
    summary: str
    notes: list[str]
    rejections: list[Rejection] = Field(description="The first 500.")
    records: list[PreviewRecord] = Field(description="At most 2,000, changed ones first.")

    def can_apply(self, options: ImportOptions) -> bool:
        return self.problem is None and (options.skip_rejected or not self.counts.rejected)


class ImportStatus(StrEnum):
    PREVIEWING = "previewing"
    READY = "ready"
    APPLYING = "applying"
    APPLIED = "applied"
    FAILED = "failed"


class ImportStage(StrEnum):
    READING = "reading"
    CHECKING = "checking"
    MATCHING = "matching"
    SAVING = "saving"


class ImportJob(ApiModel):
    id: str
    file_name: str
    options: ImportOptions
    status: ImportStatus
    stage: ImportStage
    progress: float = Field(description="From 0 to 1, over all stages.")
    error: str | None
    report: ImportReport | None = Field(description="Null while the job is running.")
