from datetime import date, datetime, time

import pytest

from tallyhoop.imports.schedule.parser import parse_schedule
from tests.support.workbooks import build_workbook, save_workbook

WEEKEND = {"first_day": date(2027, 1, 9), "last_day": date(2027, 1, 10)}
HEADER = "Date,Time,Court,Home,Away\n"
EXPECTED_START = datetime.fromisoformat("2027-01-10T14:30")


def parse_text(text, **days):
    return parse_schedule(text.encode(), **WEEKEND | days)


def read_start(date_text, time_text):
    [row] = parse_text(f'{HEADER}"{date_text}",{time_text},1,Owls,Foxes').rows
    return row.local_start


@pytest.mark.parametrize(
    "date_text",
    [
        "2027-01-10",
        "1/10/2027",
        "10/1/27",
        "10.01.2027",
        "1/10",
        "Jan 10",
        "Sunday, January 10th",
        "Sun",
        "46397",
    ],
)
def test_event_days_settle_how_a_date_reads(date_text):
    assert read_start(date_text, "14:30") == EXPECTED_START


@pytest.mark.parametrize("time_text", ["2:30 PM", "2:30p", "2.30 p.m.", "14:30:00", "2:30:00 pm"])
def test_time_forms(time_text):
    assert read_start("2027-01-10", time_text) == EXPECTED_START


@pytest.mark.parametrize("cell", ["1/10/2027 2:30 PM", "2027-01-10T14:30", "Jan 10 at 2:30pm"])
def test_date_and_time_may_share_a_column(cell):
    [row] = parse_text(f"Start,Court,Home Team,Visitor\n{cell},1,Owls,Foxes").rows

    assert row.local_start == EXPECTED_START


def test_workbook_dates_and_times():
    rows = [HEADER.strip().split(","), [date(2027, 1, 10), time(14, 30), 1, "Owls", "Foxes"]]

    [row] = parse_schedule(save_workbook(build_workbook(rows)), **WEEKEND).rows

    assert (row.local_start, row.court) == (EXPECTED_START, "1")


def test_date_carries_down_to_the_rows_below_it():
    [row] = parse_text(f"{HEADER}Sunday,,,,\n,2:30 PM,1,Owls,Foxes").rows

    assert row.local_start == EXPECTED_START


def test_file_without_a_header_has_the_documented_column_order():
    [row] = parse_text("1/10\t2:30 PM\tMain\tOwls\tFoxes").rows

    assert (row.court, row.home_name, row.away_name) == ("Main", "Owls", "Foxes")


def test_date_with_two_readings_inside_the_event_is_named():
    schedule = parse_text(f"{HEADER}2/3/2027,9 AM,1,Owls,Foxes", last_day=date(2027, 3, 31))

    assert schedule.errors[0].message.startswith("Row 2: “2/3/2027” could be 2027-02-03 or 2027-03")


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("1/11/2027,9 AM,1,Owls,Foxes", "is outside the event"),
        ("soon,9 AM,1,Owls,Foxes", "isn't a date"),
        (f"Jan 9{' on' * 20},9 AM,1,Owls,Foxes", "isn't a date"),
        (f"{'9' * 30}h,9 AM,1,Owls,Foxes", "isn't a date"),
        ("1/9,TBD,1,Owls,Foxes", "isn't a time"),
        ("1/9,2:30,1,Owls,Foxes", "Add AM or PM"),
        ("1/9,9 AM,1,Owls,", "the Away column is empty"),
    ],
)
def test_row_problem_names_its_cause(row, expected):
    [error] = parse_text(HEADER + row).errors

    assert expected in error.cause
