"""Refuses a workbook that openpyxl would take too much memory or time to load."""

import io
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice
from xml.etree.ElementTree import ParseError
from zipfile import ZipFile, ZipInfo

from defusedxml.ElementTree import iterparse  # type: ignore[import-untyped]

from tallyhoop.body_limit import MEGABYTE
from tallyhoop.imports.table import UnreadableFileError

MAX_EXPANDED_MEGABYTES = 8
MAX_ELEMENT_COUNT = 300_000


def check_workbook_limits(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        _check_expanded_size(archive)
        _check_element_count(archive)


def _check_expanded_size(archive: ZipFile) -> None:
    # ZipFile never reads past a member's declared size, so the declaration can be trusted.
    if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_MEGABYTES * MEGABYTE:
        raise _build_limit_error(f"{MAX_EXPANDED_MEGABYTES} MB when opened")


def _check_element_count(archive: ZipFile) -> None:
    total_count = largest_part_count = sheet_count = 0
    for member in archive.infolist():
        names = list(islice(_read_element_names(archive, member), MAX_ELEMENT_COUNT + 1))
        total_count += len(names)
        largest_part_count = max(largest_part_count, len(names))
        sheet_count += names.count("sheet")
        # Every sheet can refer to the largest part, which openpyxl then parses once for each.
        if max(total_count, sheet_count * largest_part_count) > MAX_ELEMENT_COUNT:
            raise _build_limit_error(f"{MAX_ELEMENT_COUNT:,} cells and formats")


def _read_element_names(archive: ZipFile, member: ZipInfo) -> Iterator[str]:
    """Yield each XML tag without its namespace. A member such as a picture yields none."""
    with archive.open(member) as part, suppress(ParseError):
        for _, element in iterparse(part, events=["start"]):
            yield element.tag.rpartition("}")[2]


def _build_limit_error(limit: str) -> UnreadableFileError:
    return UnreadableFileError(
        f"This spreadsheet is over the limit of {limit}. Copy the rows into a new one."
    )
