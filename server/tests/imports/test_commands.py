import pytest
from typer.testing import CliRunner

from tamarack.cli import app
from tamarack.properties.models import Property
from tests.imports.support import get_only_record, list_records

CONTENT = "Signpost,Class,Lat,Lon\nElm,BL,42,-74\n"


@pytest.fixture
def run_import(tmp_path):
    def run(content, *arguments):
        path = tmp_path / "parks.csv"
        path.write_text(content)
        options = ["--kind", "properties", "--region", "Lakes", "--column", "name=Signpost"]
        return CliRunner().invoke(app, ["import", str(path), *options, *arguments])

    return run


def test_import_prints_the_counts(run_import):
    result = run_import(CONTENT)

    assert result.exit_code == 0
    assert "1 created, 0 updated, 0 unchanged, 0 rejected." in result.stdout


def test_dry_run_saves_nothing(run_import):
    result = run_import(CONTENT, "--dry-run")

    assert "1 created" in result.stdout
    assert list_records(Property) == []


def test_value_option_maps_a_code(run_import):
    run_import(CONTENT, "--value", "type:BL=boat_launch")

    assert get_only_record(Property).type == "boat_launch"


def test_rejected_row_fails_with_its_row_and_column(run_import):
    result = run_import(f"{CONTENT}Oak,BL,north,-74")

    assert result.exit_code == 1
    assert "Row 3, column “Lat”: “north” isn’t a latitude." in result.stderr


def test_unreadable_file_fails_with_its_cause(run_import):
    result = run_import("%PDF-1.7")

    assert result.exit_code == 1
    assert "This is a PDF." in result.stderr
