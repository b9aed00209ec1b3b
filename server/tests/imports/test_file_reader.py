import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tallyhoop.imports.file_reader import read_rows
from tallyhoop.imports.table import UnreadableFileError
from tests.support.workbooks import build_workbook, save_workbook


def build_archive(*members):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for index, member in enumerate(members):
            archive.writestr(f"xl/part{index}.xml", member)
    return buffer.getvalue()


def read_refusal(content):
    with pytest.raises(UnreadableFileError) as error:
        read_rows(content, is_header=lambda row: False)
    return error.value.message


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", "empty"),
        (b"%PDF-1.7", "a PDF"),
        (b"\xd0\xcf\x11\xe0", "old or password-protected"),
        (b"a\x00b,c\x81", "isn't text"),
        (build_archive(b" "), "can't be opened"),
        (build_archive(b" " * 9 * 1024 * 1024), "limit of 8 MB"),
        (b"a,b\n" * 5001, "limit of 5,000 rows"),
    ],
    ids=["empty", "pdf", "xls", "binary", "other archive", "expands hugely", "too many rows"],
)
def test_unreadable_file_is_refused_with_the_cause(content, expected):
    assert expected in read_refusal(content)


def test_file_with_too_many_cells_is_refused():
    assert "limit of 100,000 cells" in read_refusal((b"a," * 100 + b"\n") * 1000)


def test_workbook_that_repeats_a_long_text_is_refused():
    workbook = build_workbook([["x" * 500] * 50] * 50)

    assert "limit of 1,000,000 characters" in read_refusal(save_workbook(workbook))


def test_workbook_with_too_many_empty_cells_is_refused_before_it_is_loaded():
    archive = build_archive(f"<row>{'<c/>' * 300_000}</row>")

    assert "limit of 300,000" in read_refusal(archive)


def test_workbook_whose_sheets_could_share_a_large_part_is_refused():
    archive = build_archive(f"<row>{'<c/>' * 4000}</row>", f"<sheets>{'<sheet/>' * 100}</sheets>")

    assert "limit of 300,000" in read_refusal(archive)


def test_row_numbers_count_empty_lines():
    rows = read_rows(b"a,b\n\n,\nc,d", is_header=lambda row: False)

    assert [row.number for row in rows] == [1, 4]
