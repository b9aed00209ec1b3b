"""Reads CSV, TSV and pasted text."""

import csv
import io
import re
from collections import Counter
from itertools import islice

from charset_normalizer import from_bytes

from tallyhoop.imports.table import Row, UnreadableFileError, build_rows

_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = "\t;|,"
_SAMPLE_ROW_COUNT = 100
# Excel's optional first line, which names the delimiter.
_DELIMITER_HINT = re.compile(r'\A"?sep=."?(?=[\r\n])', re.IGNORECASE)


def read_text_rows(content: bytes) -> list[Row]:
    # The default threshold rejects a short, valid file with many accents or symbols.
    decoded = from_bytes(content, cp_isolation=_ENCODINGS, threshold=1).best()
    if decoded is None or "\x00" in str(decoded):
        raise UnreadableFileError("This file isn't text. Save it as CSV or XLSX and try again.")
    text = _DELIMITER_HINT.sub("", str(decoded))
    try:
        delimiter = max(_DELIMITERS, key=lambda candidate: _count_aligned_rows(text, candidate))
        records = _parse_records(text, delimiter)
    except csv.Error:
        raise UnreadableFileError("This file has a quotation mark that is never closed.") from None
    if delimiter == "," and _is_plain_list(text, records):
        records = [[line] for line in text.splitlines()]
    return build_rows(records)


def _parse_records(text: str, delimiter: str, *, limit: int | None = None) -> list[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    return list(islice(reader, limit))


def _count_aligned_rows(text: str, delimiter: str) -> int:
    """Count the rows that `delimiter` splits into the most common number of columns."""
    records = _parse_records(text, delimiter, limit=_SAMPLE_ROW_COUNT)
    widths = Counter(len(record) for record in records if len(record) > 1)
    return max(widths.values(), default=0)


def _is_plain_list(text: str, records: list[list[str]]) -> bool:
    """Tell whether commas are punctuation, as in "#12 Rivera, Maya", and not delimiters."""
    if re.search(r'(?m)^"|,\S', text):
        return False
    return all(len(record) <= 2 and not _has_number_cell(record) for record in records)


def _has_number_cell(record: list[str]) -> bool:
    return any(cell.strip("# ").isdigit() for cell in record)
