"""Parses the names and jerseys of one roster row."""

import re

from tallyhoop.imports.table import InvalidRowError, Row

_SURNAME_PARTICLE = re.compile(
    r"al|bin|d[aeiu]|d[ao]s|de[lnr]|della|el|l[ae]|l[ao]s|st\.|te[nr]|v[ao]n"
)
_SUFFIXES = frozenset({"jr", "jr.", "sr", "sr.", "ii", "iii", "iv"})
_MISSING_JERSEYS = frozenset({"", "-", "--", "–", "—", "?", "n/a", "na", "none", "null", "tbd"})
# 12, #12, No. 12, 12.0, and the '00 and ="00" that keep a spreadsheet from dropping a zero.
_JERSEY = re.compile(r"""(?:#|no\.?|'|=")? ?([0-9]{1,2})(?:[.,]0+)?"?""", re.IGNORECASE)


def is_jersey(cell: str) -> bool:
    return _JERSEY.fullmatch(cell) is not None


def parse_jersey(row: Row, cell: str) -> str:
    if cell.lower() in _MISSING_JERSEYS:
        return ""
    match = _JERSEY.fullmatch(cell)
    if match is None:
        raise InvalidRowError(row.number, f"“{cell}” isn't a jersey number. Use one or two digits.")
    return match[1]


def is_name(cell: str) -> bool:
    return any(map(str.isalpha, cell)) and re.search(r"[0-9@:<>*=]", cell) is None


def split_full_name(row: Row, full_name: str) -> tuple[str, str]:
    """Return the first and last name.

    A name that could be split in two ways is refused, because a surname that is taken for a
    first name would be published in full.
    """
    before_comma, _, after_comma = (part.strip() for part in full_name.partition(","))
    if after_comma and after_comma.lower() not in _SUFFIXES:
        return after_comma, before_comma

    words = f"{before_comma} {after_comma}".split()
    surname_index = _find_surname_index(words)
    if surname_index is None:
        raise InvalidRowError(
            row.number,
            f"it isn't clear where the last name starts in “{full_name}”."
            " Write it as “Last name, First name”.",
        )
    return " ".join(words[:surname_index]), " ".join(words[surname_index:])


def _find_surname_index(words: list[str]) -> int | None:
    name_words = [word.lower() for word in words if word.lower() not in _SUFFIXES]
    if len(name_words) <= 2:
        return 1
    for index, word in enumerate(name_words[1:-1], start=1):
        if _SURNAME_PARTICLE.fullmatch(word):
            return index
    has_only_middle_initials = all(len(word.rstrip(".")) == 1 for word in name_words[1:-1])
    return len(name_words) - 1 if has_only_middle_initials else None
