"""Random codes that people read aloud and type: claim, invite, scorer and verification codes."""

import secrets
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

# No 0, 1, I, L, O or U, which are easily confused. Ten characters hold 49 bits.
_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
_CODE_LENGTH = 10


def generate_code() -> str:
    return "".join(secrets.choice(_ALPHABET) for _ in range(_CODE_LENGTH))


def format_code(code: str) -> str:
    """Split `code` into two groups for print."""
    return f"{code[: _CODE_LENGTH // 2]}-{code[_CODE_LENGTH // 2 :]}"


def normalize_code(text: str) -> str:
    """Return the stored form of a code that was typed in any case, spacing or hyphenation."""
    return "".join(character for character in text.upper() if character.isalnum())


TypedCode = Annotated[
    str, StringConstraints(min_length=1, max_length=40), AfterValidator(normalize_code)
]
