from sqlalchemy import select

from tamarack.imports.changes import Change, build_changes
from tamarack.imports.context import PlanContext
from tamarack.imports.drafts import Draft, build_draft, remove_repeated_rows, validate_values
from tamarack.imports.errors import RowError
from tamarack.imports.matching import MatchRule, match_drafts
from tamarack.imports.numbers import parse_coordinate
from tamarack.imports.readers.source import Row
from tamarack.imports.text import get_name_key, quote
from tamarack.regions.models import Region
from tamarack.regions.schemas import RegionInput

BOUNDS_AXES = {"north": "lat", "south": "lat", "east": "lng", "west": "lng"}
RULES = [
    MatchRule[Region](lambda region: region.name),
    MatchRule[Region](lambda region: get_name_key(region.name)),
]


def parse_region(context: PlanContext, row: Row) -> Draft[Region]:
    values: dict[str, object] = {"name": context.get_line(row, "name")}
    if any(context.get_text(row, edge) for edge in BOUNDS_AXES):
        values["custom_bounds"] = {
            edge[0]: parse_coordinate(context.get_text(row, edge), edge, axis)
            for edge, axis in BOUNDS_AXES.items()
        }
    return build_draft(context, row, Region(**validate_values(RegionInput, values)), values)


def plan_regions(context: PlanContext) -> list[Change]:
    drafts = remove_repeated_rows(context, context.parse_rows(lambda r: parse_region(context, r)))
    regions = context.session.scalars(select(Region).order_by(Region.id)).all()
    matches = match_drafts(context, drafts, regions, RULES)

    # Names are unique, so a row cannot take the name of another row or region.
    owners: dict[str, object] = {get_name_key(region.name): region for region in regions}
    accepted = []
    for draft in drafts:
        owner, name = matches.get(draft, draft), draft.record.name
        is_current_name = draft in matches and matches[draft].name == name
        if is_current_name or owners.setdefault(get_name_key(name), owner) is owner:
            accepted.append(draft)
        else:
            context.reject(draft.row, RowError("name", f"Another region is called {quote(name)}."))
    return build_changes(accepted, matches)
