"""The words that agencies use for each choice. Patterns match `normalize_words` output."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import NamedTuple

from tamarack.amenities.schemas import AmenityIcon
from tamarack.imports.text import normalize_words
from tamarack.map_features.schemas import MapFeatureKind
from tamarack.properties.schemas import PropertyType
from tamarack.trails.schemas import Difficulty

YES = "yes"
NO = "no"


class Term(NamedTuple):
    label: str
    pattern: str


@dataclass(frozen=True)
class Vocabulary:
    # The first match wins.
    terms: Mapping[str, Term]
    fallback_label: str
    # Whether a pattern must match the whole text, as where "not" would invert the meaning.
    is_exact: bool = False

    def find_choice(self, text: str) -> str | None:
        words = normalize_words(text)
        search = re.fullmatch if self.is_exact else re.search
        for choice, term in self.terms.items():
            if words == normalize_words(choice) or search(rf"\b(?:{term.pattern})s?\b", words):
                return choice
        return None

    def is_term(self, text: str) -> bool:
        """Return True for "Parking lot", and False for "North Beach parking"."""
        words = re.sub(r" (area|lot|site)$", "", normalize_words(text))
        return any(re.fullmatch(f"(?:{term.pattern})s?", words) for term in self.terms.values())


PROPERTY_TYPES = Vocabulary(
    {
        PropertyType.HISTORIC_SITE: Term(
            "Historic site", "historic|historical|heritage|battlefield|museum|shs|shp"
        ),
        PropertyType.GOLF_COURSE: Term("Golf course", "golf"),
        PropertyType.BOAT_LAUNCH: Term(
            "Boat launch", "boat|launch|marina|marine facility|ramp|water access"
        ),
        PropertyType.CAMPGROUND: Term("Campground", "campground|campsite|camping"),
        PropertyType.TRAIL: Term("Trail", "trail|trailway|greenway"),
        PropertyType.PARK: Term(
            "Park", "park|preserve|reserve|reservation|forest|beach|recreation|natural area|sp|sra"
        ),
    },
    "Park",
)

FEATURE_KINDS = Vocabulary(
    {
        MapFeatureKind.PARKING: Term("Parking", "parking|car park"),
        MapFeatureKind.RESTROOM: Term(
            "Restroom", "rest ?room|toilet|bathroom|privy|outhouse|latrine|comfort station|wc"
        ),
        MapFeatureKind.PICNIC: Term("Picnic area", "picnic|pavilion"),
        MapFeatureKind.VISITOR_CENTER: Term(
            "Visitor center",
            "(visitors?|nature|welcome|information|interpretive) cent(er|re)|ranger station|"
            "park office|headquarter",
        ),
        MapFeatureKind.CAMPSITE_LOOP: Term("Campsite loop", "camp ?(site|ground)|camping"),
        MapFeatureKind.LAUNCH: Term("Boat launch", "launch|boat ramp|slipway|put in|marina"),
        MapFeatureKind.VIEWPOINT: Term("Viewpoint", "view ?point|overlook|vista|scenic view"),
        MapFeatureKind.BEACH: Term("Beach", "beach|beaches|swimming"),
        MapFeatureKind.OTHER: Term("Other", "trail ?head"),
    },
    "Other",
)

# Ranges such as "easy to moderate" and numeric scales are left for the editor to map.
DIFFICULTIES = Vocabulary(
    {
        Difficulty.EASY: Term("Easy", "(very )?easy|easiest|beginner"),
        Difficulty.MODERATE: Term("Moderate", "moderate|medium|intermediate|more difficult"),
        Difficulty.HARD: Term("Hard", "(very |most )?(hard|difficult|strenuous)|advanced|expert"),
    },
    "Not rated",
    is_exact=True,
)

# "Y-A" is a yes with a footnote code.
YES_NO = Vocabulary(
    {
        YES: Term("Yes", "y|y [a-mo-z]|yes|t|true|x|1|1 0|(ada |fully |wheelchair )?accessible"),
        NO: Term("No", "n|no|f|false|0|0 0|(not |in)accessible"),
    },
    "Not stated",
    is_exact=True,
)

AMENITIES = Vocabulary(
    {
        AmenityIcon.ACCESSIBLE: Term("Wheelchair access", "accessible|wheelchair|ada"),
        AmenityIcon.CAMPING: Term("Camping", "camp|camping|campground|campsite"),
        AmenityIcon.CABINS: Term("Cabins", "cabin|cottage"),
        AmenityIcon.PICNIC: Term("Picnic areas", "picnic|picnicking|picnic (area|table)"),
        AmenityIcon.RESTROOMS: Term("Restrooms", "rest ?room|toilet"),
        AmenityIcon.SHOWERS: Term("Showers", "shower"),
        AmenityIcon.PETS: Term("Pets allowed", "(pet|dog)s?( allowed| friendly)?"),
        AmenityIcon.SWIMMING: Term("Swimming", "swim|swimming"),
        AmenityIcon.BEACH: Term("Beach", "beach|beaches"),
        AmenityIcon.FISHING: Term("Fishing", "fish|fishing"),
        AmenityIcon.BOATING: Term("Boating", "boat|boating|boat (launch|ramp)"),
        AmenityIcon.HIKING: Term("Hiking", "hike|hiking|(hiking )?trail"),
        AmenityIcon.BIKING: Term("Biking", "bike|biking|bicycling|cycling"),
        AmenityIcon.PLAYGROUND: Term("Playground", "playground"),
        AmenityIcon.GOLF: Term("Golf", "golf|golf course"),
        AmenityIcon.NATURE_CENTER: Term("Nature center", "nature ?cent(er|re)"),
        AmenityIcon.MUSEUM: Term("Museum", "museum"),
        AmenityIcon.FOOD: Term("Food", "food|concession|restaurant"),
        AmenityIcon.WINTER: Term("Winter activities", "winter (activitie|sport)"),
        AmenityIcon.HORSEBACK: Term("Horseback riding", "horse|horseback( riding)?|equestrian"),
        AmenityIcon.PARKING: Term("Parking", "parking"),
    },
    "Other",
    is_exact=True,
)
