from tamarack.regions.models import Region
from tests.factories import create_region
from tests.imports.support import get_counts, get_only_record, get_only_rejection, import_content


def test_region_with_the_same_id_is_renamed():
    import_content("regions", "id,name\n4,Lakes")

    import_content("regions", "id,name\n4,Great Lakes")

    assert get_only_record(Region).name == "Great Lakes"


def test_existing_region_is_matched_by_name():
    region = create_region(name="Lakes")

    import_content("regions", "Region,Name\n4,Lakes")

    assert (get_only_record(Region).id, get_only_record(Region).external_id) == (region.id, "4")


def test_second_region_with_one_name_is_rejected():
    report = import_content("regions", "id,name\n1,Lakes\n2,LAKES")

    assert get_only_rejection(report).location == "Row 3"


def test_file_with_only_names_is_idempotent():
    import_content("regions", "Region\nLakes\nCoast")

    assert get_counts(import_content("regions", "Region\nCoast\nLakes")) == {"unchanged": 2}
