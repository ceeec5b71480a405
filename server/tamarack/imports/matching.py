"""Pairs drafts one to one with existing records."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from math import cos, radians
from typing import Generic

import numpy as np

from tamarack.imports.context import PlanContext
from tamarack.imports.drafts import Draft, Record
from tamarack.imports.errors import RowError
from tamarack.imports.schemas import ImportStage
from tamarack.imports.text import quote
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.trails.geometry import EARTH_RADIUS_M

# West, south, east and north, in the unit of `MatchRule.max_gap`.
Extent = tuple[float, float, float, float]
Matches = dict[Draft[Record], Record]

SAME_NAME_DISTANCE_M = 1000
# Two positions in one large park lie this far apart.
SAME_PROPERTY_DISTANCE_M = 30_000
METERS_PER_DEGREE = radians(EARTH_RADIUS_M)
MAX_CANDIDATES_PER_DRAFT = 8


@dataclass(frozen=True)
class MatchRule(Generic[Record]):
    """Pairs records with equal keys whose extents are at most `max_gap` apart, closest first."""

    get_key: Callable[[Record], Hashable]
    # Without this, records with equal keys are paired in order.
    get_extent: Callable[[Record], Extent] | None = None
    max_gap: float = 0
    accept: Callable[[Draft[Record], Record], bool] = lambda draft, record: True
    # Whether extents are in degrees while `max_gap` is in meters.
    is_geographic: bool = True


def get_point_extent(record: Property | MapFeature) -> Extent:
    return record.lng, record.lat, record.lng, record.lat


def rank_pairs(
    rule: MatchRule[Record], drafts: list[Draft[Record]], records: list[Record]
) -> list[tuple[Draft[Record], Record]]:
    if rule.get_extent is None:
        return list(zip(drafts, records, strict=False))
    extents = np.array([rule.get_extent(record) for record in records])
    ranked = []
    for draft in drafts:
        extent = np.array(rule.get_extent(draft.record))
        scale = np.ones(2)
        if rule.is_geographic:
            scale = np.array([cos(radians(extent[1])), 1]) * METERS_PER_DEGREE
        gaps = np.maximum(extents[:, :2] - extent[2:], extent[:2] - extents[:, 2:]).clip(0) * scale
        indexes = np.flatnonzero(np.hypot(*gaps.T) <= rule.max_gap)
        differences = np.abs(extents[indexes] - extent) @ np.tile(scale, 2)
        for rank in differences.argsort(kind="stable")[:MAX_CANDIDATES_PER_DRAFT]:
            ranked.append((differences[rank], draft, records[indexes[rank]]))
    ranked.sort(key=lambda item: item[0])
    return [(draft, record) for _, draft, record in ranked]


def apply_rule(
    rule: MatchRule[Record],
    drafts: Sequence[Draft[Record]],
    records: Sequence[Record],
    matches: Matches[Record],
) -> None:
    """Add to `matches` the pairs that `rule` finds among the unmatched drafts and records."""
    matched_ids = {record.id for record in matches.values()}
    records_by_key: defaultdict[Hashable, list[Record]] = defaultdict(list)
    for record in records:
        if record.id not in matched_ids:
            records_by_key[rule.get_key(record)].append(record)
    if not records_by_key:
        return
    drafts_by_key: defaultdict[Hashable, list[Draft[Record]]] = defaultdict(list)
    for draft in drafts:
        if draft not in matches and (key := rule.get_key(draft.record)) in records_by_key:
            drafts_by_key[key].append(draft)
    for key, group in drafts_by_key.items():
        for draft, record in rank_pairs(rule, group, records_by_key[key]):
            if draft not in matches and record.id not in matched_ids and rule.accept(draft, record):
                matches[draft] = record
                matched_ids.add(record.id)


def reject_repeated_record_ids(context: PlanContext, drafts: list[Draft[Record]]) -> None:
    first_drafts: dict[str, Draft[Record]] = {}
    repeated = set()
    for draft in drafts:
        if draft.record.id and first_drafts.setdefault(draft.record.id, draft) is not draft:
            location = first_drafts[draft.record.id].row.location
            message = f"{location} has the same Tamarack ID. Clear the cell to add a new record."
            context.reject(draft.row, RowError("record_id", message))
            repeated.add(draft)
    drafts[:] = [draft for draft in drafts if draft not in repeated]


def match_external_ids(
    context: PlanContext,
    drafts: list[Draft[Record]],
    records: Sequence[Record],
    is_similar: Callable[[Record, Record], bool],
) -> Matches[Record]:
    id_counts = Counter(draft.record.external_id for draft in drafts if draft.record.external_id)
    if not id_counts:
        return {}
    header = quote(context.headers["id"])
    if max(id_counts.values()) > 1:
        context.notes.append(f"{header} has repeated values, so rows are matched by name.")
        for draft in drafts:
            draft.record.external_id = None
        return {}
    records_by_id: defaultdict[str | None, list[Record]] = defaultdict(list)
    for record in records:
        records_by_id[record.external_id].append(record)
    matches = {}
    for draft in drafts:
        if draft.record.external_id:
            draft.stated.add("external_id")
            if candidates := records_by_id.get(draft.record.external_id):
                similar = (item for item in candidates if is_similar(draft.record, item))
                matches[draft] = next(similar, candidates[0])
    confirmed = {draft: item for draft, item in matches.items() if is_similar(draft.record, item)}
    # Two unrelated files may both count from 1, and one must not overwrite the other's records.
    if len(confirmed) * 2 < len(matches):
        context.notes.append(f"{header} numbers other records too, so rows are matched by name.")
        return {}
    return matches


def match_drafts(
    context: PlanContext,
    drafts: list[Draft[Record]],
    records: Sequence[Record],
    rules: Sequence[MatchRule[Record]],
    is_similar: Callable[[Record, Record], bool] = lambda draft, record: True,
    later_edition_rules: Sequence[MatchRule[Record]] = (),
) -> Matches[Record]:
    """Match by Tamarack ID, then by the file's id and name, by each of `rules`, and by id alone.

    `is_similar` tells whether two records with one external id can be the same thing. Drafts
    that repeat a Tamarack ID are rejected, and removed from `drafts`. `later_edition_rules` are
    too loose for an unrelated file, so they apply last, and only if most drafts have matched.
    """
    context.report_progress(ImportStage.MATCHING, 0)
    reject_repeated_record_ids(context, drafts)
    records_by_id = {record.id: record for record in records}
    matches = {
        draft: records_by_id[draft.record.id]
        for draft in drafts
        if draft.record.id in records_by_id
    }
    matched_ids = {record.id for record in matches.values()}
    id_matches = match_external_ids(
        context,
        [draft for draft in drafts if draft not in matches],
        [record for record in records if record.id not in matched_ids],
        is_similar,
    )
    matches |= {
        draft: record
        for draft, record in id_matches.items()
        if draft.record.get_label() == record.get_label() and is_similar(draft.record, record)
    }
    for index, rule in enumerate(rules):
        context.report_progress(ImportStage.MATCHING, index / len(rules))
        apply_rule(rule, drafts, records, matches)
    # An id renames a record only if no row claims it: one inserted row shifts every row number.
    matched_ids = {record.id for record in matches.values()}
    matches = {d: item for d, item in id_matches.items() if item.id not in matched_ids} | matches
    if len(drafts) / 2 < len(matches) < len(drafts):
        for rule in later_edition_rules:
            apply_rule(rule, drafts, records, matches)
    return matches
