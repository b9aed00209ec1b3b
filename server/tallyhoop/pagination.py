from collections.abc import Callable
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import Session

from tallyhoop.schemas import Item, Page, PageQuery

Row = TypeVar("Row")


def load_page(
    session: Session, statement: Select[Row], *, page: PageQuery, build_item: Callable[[Row], Item]
) -> Page[Item]:
    """Load one page of `statement`, which must have a total order."""
    rows = session.scalars(statement.offset(page.offset).limit(page.limit + 1)).all()
    return Page(
        items=[build_item(row) for row in rows[: page.limit]],
        next_offset=page.offset + page.limit if len(rows) > page.limit else None,
    )
