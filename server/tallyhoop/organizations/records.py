"""Builds what an operator sees of their organizations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.accounts.models import User
from tallyhoop.games.summary import TeamSummary
from tallyhoop.organizations.access import select_owned_organization_ids
from tallyhoop.organizations.models import Organization, OrganizationOwner
from tallyhoop.organizations.schemas import OrganizationRecord, OwnerRecord
from tallyhoop.pagination import load_page
from tallyhoop.schemas import Page, PageQuery
from tallyhoop.teams.models import Team


def list_organization_records(
    session: Session, *, user: User, page: PageQuery
) -> Page[OrganizationRecord]:
    statement = (
        select(Organization)
        .where(Organization.id.in_(select_owned_organization_ids(user)))
        .order_by(Organization.created_at, Organization.id)
    )
    result = load_page(session, statement, page=page, build_item=_create_empty_record)
    _add_members(session, user=user, records=result.items)
    return result


def build_organization_record(
    session: Session, *, user: User, organization: Organization
) -> OrganizationRecord:
    record = _create_empty_record(organization)
    _add_members(session, user=user, records=[record])
    return record


def _create_empty_record(organization: Organization) -> OrganizationRecord:
    return OrganizationRecord(
        id=organization.id, name=organization.name, type=organization.type, owners=[], teams=[]
    )


def _add_members(session: Session, *, user: User, records: Sequence[OrganizationRecord]) -> None:
    """Fill in the owners and teams of `records` with two queries."""
    records_by_id: dict[UUID | None, OrganizationRecord] = {record.id: record for record in records}
    owners = session.execute(
        select(OrganizationOwner, User, OrganizationOwner.is_held_by(user))
        .outerjoin(User, User.id == OrganizationOwner.user_id)
        .where(OrganizationOwner.organization_id.in_(records_by_id))
        .order_by(OrganizationOwner.created_at)
    )
    for owner, account, is_current_user in owners:
        records_by_id[owner.organization_id].owners.append(
            OwnerRecord(
                id=owner.id,
                email=account.email if account else owner.email,
                display_name=account.display_name if account else None,
                is_current_user=bool(is_current_user),
            )
        )
    teams = session.scalars(
        select(Team)
        .where(Team.organization_id.in_(records_by_id), Team.deleted_at.is_(None))
        .where(~Team.is_opponent)
        .order_by(Team.season.desc(), Team.search_name, Team.created_at)
    )
    for team in teams:
        records_by_id[team.organization_id].teams.append(TeamSummary.model_validate(team))
