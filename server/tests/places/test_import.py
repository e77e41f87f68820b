import pytest
from sqlalchemy import select

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.places.models import Place
from tests.commands import run_command
from tests.factories import commit_row, create_provider, create_territory

HEADER = "name,lat,lng,category,address,phone,place_id\n"
VALID_ROW = 'Ọláyínká Studio,6.5095,3.3792,hair_styling,"4 Ade St, Sabo",+2348030000142,1001\n'
EXPECTED_PLACE = (
    "1001",
    "Ọláyínká Studio",
    6.5095,
    3.3792,
    "hair_styling",
    "4 Ade St, Sabo",
    "+2348030000142",
)

SPREADSHEET_FILES = {
    "clean": HEADER + VALID_ROW,
    "byte-order mark": "\ufeff" + HEADER + VALID_ROW,
    "CRLF": (HEADER + VALID_ROW).replace("\n", "\r\n"),
    "semicolons and decimal commas": HEADER.replace(",", ";")
    + "Ọláyínká Studio;6,5095;3,3792;hair_styling;4 Ade St, Sabo;+2348030000142;1001\n",
    "other header spelling": "Name,LATITUDE,Longitude,Category,Address,Phone,Place ID\n"
    + VALID_ROW,
    "title row": "Yaba survey; January,,,\n\n" + HEADER + VALID_ROW,
    "empty rows": HEADER + "\n,,,,,,\n" + VALID_ROW + ",,,,,,\n",
    "empty trailing columns": (HEADER + VALID_ROW).replace("\n", ",,\n"),
    "category by name": HEADER + VALID_ROW.replace("hair_styling", "Hair Styling"),
    "national phone": HEADER + VALID_ROW.replace("+234803", "0803 "),
    "phone without its leading zero": HEADER + VALID_ROW.replace("+234", ""),
    "phone without its plus": HEADER + VALID_ROW.replace("+", ""),
    "place_id formatted as a number": HEADER + VALID_ROW.replace("1001", "1001.00"),
    "repeated row": HEADER + VALID_ROW + VALID_ROW,
}

INVALID_ROWS = {
    "Shop,3.3792,6.5095,barbing": "lat 3.3792 and lng 6.5095 appear to be swapped",
    "Shop,51.5,-0.12,barbing": "lat 51.5, lng -0.12 is outside Nigeria",
    "Shop,nan,3.37,barbing": "lat is 'nan'; expected decimal degrees",
    "Shop,6.5,3.37,Barber": "category 'Barber' is unknown; the closest is 'Barbing'",
    ",6.5,3.37,barbing": "has no name",
    "Shop,6.5": "has no lng, category",
    "Shop,6.5,3.37,barbing,,0803": "phone is '0803'; expected a Nigerian number",
    "Shop,6.5,3.37,barbing,,2.34803E+12": "phone '2.34803E+12' was rounded by the spreadsheet",
    "Shop,6.5,3.37,barbing,4 Ade St, Sabo,,1002": "has more cells than the header",
    "Shop,6.5,3.37,barbing,,,1001": "repeats the place of row 2 with other values",
    "Sh\x00op,6.5,3.37,barbing": "name contains the control character",
    f"{'x' * 121},6.5,3.37,barbing": "name has 121 characters; the limit is 120",
    '"Shop,6.5,3.37,barbing': "unexpected end of data; check its quotation marks",
}


@pytest.fixture
def run_import(tmp_path):
    def import_text(text, encoding="utf-8"):
        path = tmp_path / "places.csv"
        path.write_bytes(text.encode(encoding))
        return run_command("places", "import", path)

    return import_text


def list_places():
    return [tuple(row) for row in db.session.execute(select(Place.__table__))]


@pytest.mark.parametrize("text", SPREADSHEET_FILES.values(), ids=SPREADSHEET_FILES)
def test_spreadsheet_file_gives_the_same_place(run_import, text):
    run_import(text)

    assert list_places() == [EXPECTED_PLACE]


@pytest.mark.parametrize(
    ("row", "expected_message"), INVALID_ROWS.items(), ids=INVALID_ROWS.values()
)
def test_invalid_row_is_reported_with_its_number_and_cause(run_import, row, expected_message):
    result = run_import(f"{HEADER}{VALID_ROW}\n{row}\n")

    assert f"row 4: {expected_message}" in result.output


def test_invalid_row_prevents_the_whole_import(run_import):
    result = run_import(HEADER + VALID_ROW + "Shop,6.5,3.37,astrology\n")

    assert result.exit_code == 1
    assert list_places() == []


def test_swap_that_stays_inside_nigeria_is_detected_from_the_territories(run_import):
    create_territory("Wuse", [[9.05, 7.45], [9.09, 7.45], [9.09, 7.49], [9.05, 7.49]])

    result = run_import(HEADER + "Shop,7.47,9.07,barbing\n")

    assert "row 2: lat 7.47 and lng 9.07 appear to be swapped" in result.output


def test_second_import_without_place_ids_changes_nothing(run_import):
    text = "name,lat,lng,category\nShop,6.5,3.37,barbing\n"
    run_import(text)

    result = run_import(text)

    assert "0 added, 0 updated, 1 unchanged." in result.output
    assert len(list_places()) == 1


def test_retyped_punctuation_does_not_add_a_second_place(run_import):
    run_import(HEADER + "Mama's Kitchen,6.5,3.37,catering\n")

    result = run_import(HEADER + "Mama’s kitchen,6.50,3.37,catering\n")

    assert "0 added, 1 updated" in result.output


def test_changed_row_updates_the_place_with_its_id(run_import):
    run_import(HEADER + "Old Name,6.5,3.37,barbing,,,1001\n")

    run_import(HEADER + VALID_ROW)

    assert list_places() == [EXPECTED_PLACE]


def test_place_of_an_erased_provider_is_not_restored(run_import, agent):
    provider = create_provider(agent, externalPlaceId="1001")
    provider.erased_at = get_current_time()
    commit_row(provider)

    result = run_import(HEADER + VALID_ROW)

    assert "1 skipped" in result.output
    assert list_places() == []


def test_summary_counts_the_places_outside_every_territory(run_import, territory):
    result = run_import(HEADER + VALID_ROW + "Kano Shop,12.0,8.52,barbing\n")

    assert "1 outside every territory" in result.output


def test_summary_names_the_ignored_columns(run_import):
    result = run_import("name,lat,lng,category,Mobile\nShop,6.5,3.37,barbing,08030000142\n")

    assert "Ignored columns: mobile." in result.output


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "the file is empty"),
        (HEADER, "places.csv has no rows below its header"),
        ("Survey\nname,lat,category\n", "row 2: the header lacks lng"),
        ("name,lat,lng,category,latitude\n", "row 1: the header repeats the column lat"),
    ],
)
def test_unusable_file_is_reported(run_import, text, expected_message):
    assert expected_message in run_import(text).output


def test_file_in_another_encoding_is_refused(run_import):
    result = run_import(HEADER + VALID_ROW, encoding="utf-16")

    assert 'save it as "CSV UTF-8"' in result.output
