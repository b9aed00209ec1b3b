from tallyhoop.orm import get_current_time


def get_roles(client, user):
    return client.get("/me", user=user).json()["roles"]


def test_a_new_account_has_no_role(client, factory, game):
    assert get_roles(client, factory.create_user()) == []


def test_an_organization_owner_is_an_operator(client, operator, organization):
    assert get_roles(client, operator) == ["operator"]


def test_an_assigned_address_is_a_scorer(client, factory, game):
    assert get_roles(client, factory.create_scorer(game)) == ["scorer"]


def test_a_listed_address_is_a_coach(client, factory, organization):
    coach = factory.create_user()
    factory.create_team(organization, coach_emails=[coach.email])

    assert get_roles(client, coach) == ["coach"]


def test_a_deleted_team_has_no_coach(client, factory, organization):
    coach = factory.create_user()
    factory.create_team(organization, coach_emails=[coach.email], deleted_at=get_current_time())

    assert get_roles(client, coach) == []


def test_a_parent_who_claimed_a_player_is_a_guardian(client, factory, team):
    assert get_roles(client, factory.create_guardian(factory.create_player(team))) == ["guardian"]
