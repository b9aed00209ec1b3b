import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tallyhoop.imports.file_reader import read_rows
from tallyhoop.imports.table import UnreadableFileError


def build_archive(member_size):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * member_size)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", "empty"),
        (b"%PDF-1.7", "a PDF"),
        (b"\xd0\xcf\x11\xe0", "old or password-protected"),
        (b"a\x00b,c\x81", "isn't text"),
        (build_archive(10), "can't be opened"),
        (build_archive(9 * 1024 * 1024), "limit of 8 MB"),
        (b"a,b\n" * 5001, "limit of 5,000 rows"),
    ],
    ids=["empty", "pdf", "xls", "binary", "other archive", "expands hugely", "too many rows"],
)
def test_unreadable_file_is_refused_with_the_cause(content, expected):
    with pytest.raises(UnreadableFileError) as error:
        read_rows(content, is_header=lambda row: False)

    assert expected in error.value.message


def test_row_numbers_count_empty_lines():
    rows = read_rows(b"a,b\n\n,\nc,d", is_header=lambda row: False)

    assert [row.number for row in rows] == [1, 4]
