from uuid import UUID

from fastapi import APIRouter

from tallyhoop.accounts.dependencies import CurrentUser
from tallyhoop.dependencies import DatabaseSession, Pagination
from tallyhoop.organizations import deletion, service
from tallyhoop.organizations.dependencies import OwnedOrganization
from tallyhoop.organizations.records import build_organization_record, list_organization_records
from tallyhoop.organizations.schemas import OrganizationFields, OrganizationRecord, OwnerCreate
from tallyhoop.schemas import Page
from tallyhoop.teams.dependencies import ConfirmationName

router = APIRouter(tags=["organizations"])


@router.post("/organizations", status_code=201)
def create_organization(
    fields: OrganizationFields, user: CurrentUser, session: DatabaseSession
) -> OrganizationRecord:
    organization = service.create_organization(session, user=user, fields=fields)
    return build_organization_record(session, user=user, organization=organization)


@router.get("/manage/organizations")
def list_organizations(
    page: Pagination, user: CurrentUser, session: DatabaseSession
) -> Page[OrganizationRecord]:
    return list_organization_records(session, user=user, page=page)


@router.put("/organizations/{organization_id}")
def update_organization(
    organization: OwnedOrganization,
    fields: OrganizationFields,
    user: CurrentUser,
    session: DatabaseSession,
) -> OrganizationRecord:
    service.update_organization(organization, fields=fields)
    return build_organization_record(session, user=user, organization=organization)


@router.delete("/organizations/{organization_id}", status_code=204)
def delete_organization(
    organization: OwnedOrganization, session: DatabaseSession, typed_name: ConfirmationName = ""
) -> None:
    deletion.delete_confirmed_organization(
        session, organization=organization, typed_name=typed_name
    )


@router.post("/organizations/{organization_id}/owners", status_code=201)
def add_owner(
    organization: OwnedOrganization, body: OwnerCreate, user: CurrentUser, session: DatabaseSession
) -> OrganizationRecord:
    service.add_owner(session, organization=organization, email=body.email)
    return build_organization_record(session, user=user, organization=organization)


@router.delete("/organizations/{organization_id}/owners/{owner_id}", status_code=204)
def remove_owner(organization: OwnedOrganization, owner_id: UUID, session: DatabaseSession) -> None:
    service.remove_owner(session, organization=organization, owner_id=owner_id)
