import pytest

from tallyhoop.games.models import GameStatus
from tallyhoop.orm import get_current_time
from tests.support.queries import count_queries

PATHS = [
    "/home",
    "/games?status=final",
    "/search?query=h",
    "/events/winter",
    "/teams/{team.id}",
    "/players/{player.id}",
]


@pytest.mark.parametrize("path_template", PATHS)
def test_the_query_count_does_not_grow_with_the_page(
    app, client, factory, organization, team, maya, finish_game, path_template
):
    event = factory.create_event(organization, slug="winter")
    now = get_current_time()
    game_columns = {"event_id": event.id, "start_at": now, "last_activity_at": now}
    path = path_template.format(team=team, player=maya)

    def add_rows():
        other_team = factory.create_team(organization)
        factory.create_event(organization)
        factory.create_player(other_team, profile=maya.profile)
        teammate = factory.create_player(team)
        finish_game(team, ("fg2_made", maya), ("fg3_made", teammate), **game_columns)
        for status in GameStatus:
            factory.create_game(other_team, team, status=status, **game_columns)

    def count_page_queries():
        return count_queries(app, lambda: client.get(path).raise_for_status())

    add_rows()
    small_page_count = count_page_queries()
    add_rows()
    add_rows()

    assert count_page_queries() == small_page_count
