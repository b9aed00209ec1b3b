import pytest

from tallyhoop.errors import InvalidInputError
from tallyhoop.imports.roster.parser import parse_roster
from tests.support.workbooks import build_workbook, save_workbook

EXPECTED = [("Inés", "Peña-Ruiz", "00"), ("Ada", "O'Neal", "0"), ("Jo Ann", "de la Torre", "21")]
PLAIN_CSV = "First Name,Last Name,Jersey\nInés,Peña-Ruiz,00\nAda,O'Neal,0\nJo Ann,de la Torre,21\n"

TEXT_FORMS = {
    "plain": PLAIN_CSV,
    "semicolons": PLAIN_CSV.replace(",", ";") + ";;\n",
    "tabs": PLAIN_CSV.replace(",", "\t"),
    "carriage returns": PLAIN_CSV.replace("\n", "\r"),
    "spaces after commas": PLAIN_CSV.replace(",", ", "),
    "delimiter hint": "sep=;\r\n" + PLAIN_CSV.replace(",", ";"),
    "title and totals": f"Lakeside Owls 12U,,\n,,\n{PLAIN_CSV}Totals,,\nExported 1/9/2027\n",
    "no header": PLAIN_CSV.partition("\n")[2],
    "no header, jersey first": "00,Inés Peña-Ruiz\n0,Ada O'Neal\n21,Jo Ann de la Torre",
    "no header, positions": (
        "00\tInés\tPeña-Ruiz\tG\n0\tAda\tO'Neal\tPF\n21\tJo Ann\tde la Torre\tC"
    ),
    "one name column": (
        '#,Player\'s Name\n00,"Peña-Ruiz, Inés"\n0,Ada O\'Neal\n21,"de la Torre, Jo Ann"'
    ),
    "row counter": (
        "#,Name,Uniform Number\n1,Inés Peña-Ruiz,00\n2,Ada O'Neal,0\n3,Jo Ann de la Torre,21"
    ),
    "spreadsheet jerseys": PLAIN_CSV.replace(",00", ',="00"').replace(",21", ",21.0"),
    "registration export": (
        "Parent First Name,Parent Last Name,Athlete First Name,Athlete Last Name,#,Non-Player\n"
        "Lee,Example,Inés,Peña-Ruiz,00,N\nLee,Example,Ada,O'Neal,0,N\n"
        "Lee,Example,Jo Ann,de la Torre,21,N\n,,Sam,Example,,Y\n"
    ),
    "typed, jersey first": "#00 Inés Peña-Ruiz\n0 - Ada O'Neal\n21. de la Torre, Jo Ann",
    "typed, jersey last": "• Inés Peña-Ruiz #00\n• Ada O'Neal (0)\n• Jo Ann de la Torre - 21",
    "typed, last name first": "00 Peña-Ruiz, Inés\n0 O'Neal, Ada\n21 de la Torre, Jo Ann",
    "typed, numbered": "1. Inés Peña-Ruiz 00\n2. Ada O'Neal 0\n3. Jo Ann de la Torre 21",
    "typed, with a title": (
        "Lakeside Owls\n\n00 Inés Peña-Ruiz\n0 Ada O'Neal\n21 Jo Ann de la Torre"
    ),
    "typed, with a header": "No. Name\n00 Inés Peña-Ruiz\n0 Ada O'Neal\n21 Jo Ann de la Torre",
}


def read_players(content):
    players = parse_roster(content).players
    return [(player.first_name, player.last_name, player.jersey) for player in players]


def read_error_message(content):
    with pytest.raises(InvalidInputError) as error:
        parse_roster(content)
    return error.value.message


@pytest.mark.parametrize("text", TEXT_FORMS.values(), ids=TEXT_FORMS.keys())
def test_every_text_form_gives_the_same_roster(text):
    assert read_players(text.encode()) == EXPECTED


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_every_encoding_gives_the_same_roster(encoding):
    assert read_players(PLAIN_CSV.encode(encoding)) == EXPECTED


def test_workbook_keeps_a_zero_that_is_formatted_as_double_zero():
    rows = [(first, last, int(jersey)) for first, last, jersey in EXPECTED]
    workbook = build_workbook([("First", "Last", "No."), *rows])
    workbook.worksheets[0]["C2"].number_format = "00"

    assert read_players(save_workbook(workbook)) == EXPECTED


def test_workbook_sheet_with_a_header_is_preferred():
    workbook = build_workbook([["Fill in the next sheet"]], [("First", "Last", "#"), *EXPECTED])

    assert read_players(save_workbook(workbook)) == EXPECTED


def test_suffix_stays_with_the_last_name():
    assert read_players(b"4 Theo Banks Jr.") == [("Theo", "Banks Jr.", "4")]


def test_player_without_a_jersey_is_kept():
    assert read_players(b"Theo Banks\n5 Eli Moss") == [("Theo", "Banks", ""), ("Eli", "Moss", "5")]


def test_staff_and_repeated_rows_are_counted_as_skipped():
    content = b"Name,Role\nTheo Banks,Player\nTheo Banks,Player\nSam Example,Head Coach"

    assert parse_roster(content).skipped_row_count == 2


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"4 Theo Banks\n\n5 Ana Lopez Vega", "Row 3: it isn't clear where the last name starts"),
        (b"First,Last,Jersey\nTheo,Banks,123", "Row 2: “123” isn't a jersey number"),
        (b"First,Last,Jersey\nTheo,,4", "Row 2: “Theo” needs a first and last name"),
        (b"First,Last,#\nTheo,Banks,0\nEli,Moss,0", "Row 3: jersey 0 is also on row 2"),
        (b"First,Last,Last\nTheo,Banks,Moss", "Row 1: two columns are called “Last”"),
        (b"First,Jersey\nTheo,4", "Row 1: there is no column for the last name"),
        (b"Theo Banks,4,12\nEli Moss,5,13", "Row 1: it isn't clear which columns"),
        (b"Theo Banks,Lee Banks,4\nEli Moss,Sam Moss,5", "Row 1: two columns hold full names"),
    ],
)
def test_ambiguous_file_names_the_row_and_cause(content, expected):
    assert read_error_message(content).startswith(expected)


def test_roster_over_the_limit_is_refused():
    content = "\n".join(f"{jersey} Theo Banks" for jersey in range(61)).encode()

    assert read_error_message(content) == "Row 61: a team has at most 60 players."
