from tallyhoop.organizations.service import MAX_OWNER_COUNT
from tests.support.management import get_refusal
from tests.support.queries import count_queries


def list_organizations(client, user):
    return client.get("/manage/organizations", user=user).json()["items"]


def add_owner(client, user, organization, email):
    return client.post(f"/organizations/{organization.id}/owners", user=user, json={"email": email})


def test_creator_becomes_the_owner(client, operator):
    response = client.post("/organizations", user=operator, json={"name": "Elm", "type": "club"})

    [owner] = response.json()["owners"]
    assert (owner["email"], owner["isCurrentUser"]) == (operator.email, True)


def test_list_holds_only_the_users_organizations(client, factory, operator, organization):
    factory.create_organization()

    assert [item["id"] for item in list_organizations(client, operator)] == [str(organization.id)]


def test_list_leaves_out_opponents(client, factory, operator, organization, team):
    factory.create_team(organization, is_opponent=True)

    [record] = list_organizations(client, operator)

    assert [item["name"] for item in record["teams"]] == [team.name]


def test_list_query_count_does_not_grow_with_organizations(app, client, factory, operator, team):
    expected_count = count_queries(app, lambda: list_organizations(client, operator))
    for _ in range(3):
        factory.create_team(factory.create_organization(operator))

    assert count_queries(app, lambda: list_organizations(client, operator)) == expected_count


def test_organization_can_be_renamed(client, operator, organization):
    body = {"name": "Elm High", "type": "high_school"}

    client.put(f"/organizations/{organization.id}", user=operator, json=body)

    [record] = list_organizations(client, operator)
    assert (record["name"], record["type"]) == ("Elm High", "high_school")


def test_owner_added_by_address_has_access_after_signing_in(
    client, factory, operator, organization
):
    add_owner(client, operator, organization, "Sam@Example.com")

    new_owner = factory.create_user(email="sam@example.com")

    assert len(list_organizations(client, new_owner)) == 1


def test_existing_owner_cannot_be_added_again(client, operator, organization):
    response = add_owner(client, operator, organization, operator.email)

    assert get_refusal(response) == (409, "already_owner")


def test_owner_count_is_limited(client, operator, organization):
    for index in range(MAX_OWNER_COUNT - 1):
        add_owner(client, operator, organization, f"owner{index}@example.com")

    response = add_owner(client, operator, organization, "extra@example.com")

    assert get_refusal(response) == (409, "too_many_owners")


def test_removed_owner_loses_access(client, factory, operator, organization):
    other_owner = factory.create_user()
    owner = add_owner(client, operator, organization, other_owner.email).json()["owners"][1]

    client.delete(f"/organizations/{organization.id}/owners/{owner['id']}", user=operator)

    assert list_organizations(client, other_owner) == []


def test_last_owner_with_an_account_cannot_leave(client, operator, organization):
    owner = add_owner(client, operator, organization, "mistyped@example.com").json()["owners"][0]

    response = client.delete(
        f"/organizations/{organization.id}/owners/{owner['id']}", user=operator
    )

    assert get_refusal(response) == (409, "last_owner")


def test_owner_of_another_organization_cannot_be_removed(client, factory, operator, organization):
    stranger = factory.create_user()
    factory.create_organization(stranger)
    [owner] = list_organizations(client, stranger)[0]["owners"]

    response = client.delete(
        f"/organizations/{organization.id}/owners/{owner['id']}", user=operator
    )

    assert response.status_code == 404
