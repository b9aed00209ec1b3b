"""Request bodies and observations that the tests of the management routes share."""

from io import BytesIO

from PIL import Image

from tallyhoop.teams.models import TeamGrant
from tests.support.scoring import ScorerDevice

START_AT = "2027-01-09T16:00:00Z"


def build_game_body(game, **fields):
    """Describe `game` as it is, with `fields` changed."""
    return {
        "homeTeamId": str(game.home_team_id),
        "awayTeamId": str(game.away_team_id),
        "eventId": game.event_id and str(game.event_id),
        "court": game.court,
        "startAt": game.start_at.isoformat(),
    } | fields


def build_event_body(event, **fields):
    """Describe `event` as it is, with `fields` changed."""
    return {
        "name": event.name,
        "startDate": event.start_date.isoformat(),
        "endDate": event.end_date.isoformat(),
        "timeZone": event.time_zone,
        "courts": event.courts,
        "publishFullNames": event.publish_full_names,
    } | fields


def encode_image(image_format="PNG", size=(512, 512), **options):
    output = BytesIO()
    Image.new("RGB", size, "orange").save(output, format=image_format, **options)
    return output.getvalue()


def grant_team(factory, team, organization):
    factory.save(TeamGrant(team_id=team.id, organization_id=organization.id))


def record_basket(client, user, game, player):
    ScorerDevice(client, game, user).record("fg2_made", player)


def get_box(client, game):
    return client.get(f"/games/{game.id}/box").json()


def get_box_names(client, game, side="home"):
    return [row["displayName"] for row in get_box(client, game)[side]["players"]]


def get_refusal(response):
    return response.status_code, response.json()["errorCode"]
