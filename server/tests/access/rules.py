"""Who may call each route. Every route in the OpenAPI description must be listed here."""

from dataclasses import dataclass, field

from tests.access.scenario import Role
from tests.support.management import START_AT, encode_image

ANYONE = frozenset(Role)
SIGNED_IN = ANYONE - {Role.ANONYMOUS}
OPERATOR = {Role.OPERATOR}
SCORERS = {Role.OPERATOR, Role.SCORER}
STAFF = {Role.OPERATOR, Role.COACH}


@dataclass(frozen=True)
class Rule:
    """A valid request and the roles that may send it. "{name}" stands for a scenario value."""

    roles: set[Role] | frozenset[Role]
    json: dict | None = None
    params: dict | None = None
    file: bytes | None = None
    # Path parameters that take another of the scenario's values.
    path_values: dict[str, str] = field(default_factory=dict)
    # What a permitted role gets instead of a success, when an outside service is needed.
    error_code: str | None = None


FINAL_GAME = {"game_id": "{final_game_id}"}
SCHEDULED_GAME = {"game_id": "{scheduled_game_id}"}
COURT = {"court": "Court 1"}
IN_ORGANIZATION = {"organizationId": "{organization_id}"}
ORGANIZATION = {"name": "Elm Club", "type": "club"}
PLAYER = {"firstName": "Ava", "lastName": "Diaz", "jersey": "4"}
EVENT = {
    "name": "Spring Jam",
    "startDate": "2027-01-09",
    "endDate": "2027-01-10",
    "timeZone": "UTC",
    "courts": ["Court 1"],
}
GAME = {"homeTeamId": "{team_id}", "awayOpponent": {"name": "Eagles"}, "startAt": START_AT}
RESULT = {"resultType": "forfeit", "homeScore": 2, "awayScore": 0}
TAKE_OVER = {"deviceId": "phone", "retiredDeviceId": "tablet"}
SIGN_IN = {"code": "c", "codeVerifier": "v" * 43, "redirectUri": "app:/auth", "nonce": "n" * 16}
SCHEDULE_FILE = b"Date,Time,Court,Home,Away\n2027-01-09,5:00 PM,Court 2,Owls,Bears"

PUBLIC_RULES = {
    "GET /home": Rule(ANYONE),
    "GET /search": Rule(ANYONE, params={"query": "north"}),
    "GET /games": Rule(ANYONE, params={"status": "live"}),
    "GET /games/{slug_or_id}/box": Rule(ANYONE),
    "GET /games/{slug_or_id}/feed": Rule(ANYONE),
    "GET /games/{slug_or_id}/stream": Rule(ANYONE),
    "GET /events/{slug}": Rule(ANYONE),
    "GET /events/{slug}/calendar.ics": Rule(ANYONE),
    "GET /teams/{team_id}": Rule(ANYONE),
    "GET /teams/{team_id}/calendar.ics": Rule(ANYONE),
    "GET /teams/{team_id}/logo": Rule(ANYONE),
    "GET /players/{player_id}": Rule(ANYONE),
    "GET /g/{slug_or_id}": Rule(ANYONE),
    "GET /g/{slug_or_id}/stream": Rule(ANYONE),
    "GET /e/{slug}": Rule(ANYONE),
    "GET /t/{team_id}": Rule(ANYONE),
    "GET /v/{code}": Rule(ANYONE, path_values={"code": "{verification_code}"}),
    "GET /claim/{code}": Rule(ANYONE, path_values={"code": "{claim_code}"}),
    "GET /join/{code}": Rule(ANYONE, path_values={"code": "{scorer_code}"}),
    "GET /icon.png": Rule(ANYONE),
    "GET /.well-known/apple-app-site-association": Rule(ANYONE),
    "GET /.well-known/assetlinks.json": Rule(ANYONE),
    "GET /health": Rule(ANYONE),
    "GET /ready": Rule(ANYONE),
    "GET /auth/provider": Rule(ANYONE, error_code="provider_unavailable"),
    "POST /auth/signin": Rule(ANYONE, SIGN_IN, error_code="provider_unavailable"),
}

ACCOUNT_RULES = {
    "POST /auth/renew": Rule(SIGNED_IN),
    "GET /me": Rule(SIGNED_IN),
    "DELETE /me": Rule(SIGNED_IN),
    "GET /me/games": Rule(SIGNED_IN),
    "GET /me/players": Rule(SIGNED_IN),
    "POST /me/players": Rule(SIGNED_IN, {"code": "{claim_code}"}),
    "POST /me/scorer-codes": Rule(SIGNED_IN, {"code": "{scorer_code}"}),
    "GET /me/staffed-teams": Rule(SIGNED_IN),
    "GET /me/follows": Rule(SIGNED_IN),
    "PUT /me/follows/{target_type}/{target_id}": Rule(SIGNED_IN),
    "PATCH /me/follows/{target_type}/{target_id}": Rule(SIGNED_IN, {"final": False}),
    "DELETE /me/follows/{target_type}/{target_id}": Rule(SIGNED_IN),
    "GET /me/followed-games": Rule(SIGNED_IN),
    "GET /me/alert-settings": Rule(SIGNED_IN),
    "PATCH /me/alert-settings": Rule(SIGNED_IN, {"final": False}),
    "GET /me/alerts": Rule(SIGNED_IN),
    "GET /me/alerts/unread": Rule(SIGNED_IN),
    "POST /me/alerts/read": Rule(SIGNED_IN, {"latestAlertId": 1}),
    "POST /me/push-tokens": Rule(SIGNED_IN, {"token": "device"}),
    "POST /me/push-tokens/remove": Rule(SIGNED_IN, {"token": "device"}),
    "GET /me/subscription": Rule(SIGNED_IN),
    "POST /me/subscription": Rule(SIGNED_IN, {"receipt": "r"}, error_code="receipt_refused"),
}

ORGANIZATION_RULES = {
    "POST /organizations": Rule(SIGNED_IN, ORGANIZATION),
    "GET /manage/organizations": Rule(SIGNED_IN),
    "PUT /organizations/{organization_id}": Rule(OPERATOR, ORGANIZATION),
    "DELETE /organizations/{organization_id}": Rule(
        OPERATOR, params={"confirmationName": "Northside Club"}
    ),
    "POST /organizations/{organization_id}/owners": Rule(OPERATOR, {"email": "a@example.com"}),
    "DELETE /organizations/{organization_id}/owners/{owner_id}": Rule(OPERATOR),
    "POST /organizations/{organization_id}/invited-teams": Rule(
        OPERATOR, {"code": "{invite_code}"}
    ),
    "GET /manage/organizations/{organization_id}/schedulable-teams": Rule(OPERATOR),
    "GET /manage/organizations/{organization_id}/events": Rule(OPERATOR),
    "GET /manage/organizations/{organization_id}/games": Rule(OPERATOR),
}

TEAM_RULES = {
    "POST /teams": Rule(OPERATOR, IN_ORGANIZATION | {"name": "Owls"}),
    "GET /manage/teams/{team_id}": Rule(OPERATOR),
    "PUT /teams/{team_id}": Rule(OPERATOR, {"name": "Owls"}),
    "DELETE /teams/{team_id}": Rule(OPERATOR, params={"confirmationName": "Northside Hawks"}),
    "POST /teams/{team_id}/next-season": Rule(OPERATOR),
    "POST /teams/{team_id}/logo": Rule(OPERATOR, file=encode_image()),
    "DELETE /teams/{team_id}/logo": Rule(OPERATOR),
    "POST /teams/{team_id}/invite-code": Rule(OPERATOR),
    "DELETE /teams/{team_id}/grants/{organization_id}": Rule(
        OPERATOR, path_values={"organization_id": "{opponent_organization_id}"}
    ),
}

PLAYER_RULES = {
    "GET /manage/teams/{team_id}/players": Rule(OPERATOR),
    "POST /teams/{team_id}/players": Rule(OPERATOR, PLAYER),
    "POST /roster-imports/preview": Rule(SIGNED_IN, file=b"12 Maya Rivera"),
    "POST /teams/{team_id}/roster-imports": Rule(OPERATOR, {"players": [PLAYER]}),
    "PUT /players/{player_id}": Rule(OPERATOR, PLAYER),
    "DELETE /players/{player_id}": Rule(OPERATOR),
    "PUT /players/{player_id}/privacy": Rule(
        {Role.OPERATOR, Role.GUARDIAN}, {"privacyMode": "hidden"}
    ),
    "POST /players/{player_id}/claim-code": Rule(OPERATOR),
    "DELETE /players/{player_id}/guardians/{user_id}": Rule(OPERATOR),
    "POST /players/{player_id}/links": Rule(
        {Role.GUARDIAN}, {"otherPlayerId": "{second_entry_id}"}
    ),
}

EVENT_RULES = {
    "POST /events": Rule(OPERATOR, IN_ORGANIZATION | EVENT),
    "GET /manage/event-slug": Rule(SIGNED_IN, params={"name": "Spring Jam"}),
    "GET /manage/events/{event_id}": Rule(OPERATOR),
    "PUT /events/{event_id}": Rule(OPERATOR, EVENT),
    "DELETE /events/{event_id}": Rule(OPERATOR),
    "PUT /events/{event_id}/scorers": Rule(OPERATOR, COURT | {"scorerEmails": []}),
    "POST /events/{event_id}/scorer-code": Rule(OPERATOR, COURT),
    "DELETE /events/{event_id}/scorer-code": Rule(OPERATOR, params=COURT),
    "POST /events/{event_id}/schedule-imports/preview": Rule(OPERATOR, file=SCHEDULE_FILE),
    "POST /events/{event_id}/schedule-imports": Rule(OPERATOR, file=SCHEDULE_FILE),
}

GAME_RULES = {
    "POST /games": Rule(OPERATOR, IN_ORGANIZATION | GAME),
    "GET /manage/games/{game_id}": Rule(OPERATOR),
    "PUT /games/{game_id}": Rule(OPERATOR, GAME, path_values=SCHEDULED_GAME),
    "DELETE /games/{game_id}": Rule(OPERATOR),
    "PUT /games/{game_id}/result": Rule(OPERATOR, RESULT, path_values=SCHEDULED_GAME),
    "POST /games/{game_id}/scorer-code": Rule(OPERATOR),
    "DELETE /games/{game_id}/scorer-code": Rule(OPERATOR),
    "POST /games/{game_id}/plays": Rule(SCORERS, {"plays": []}),
    "GET /games/{game_id}/log": Rule(SCORERS),
    "POST /games/{game_id}/take-over": Rule(SCORERS, TAKE_OVER),
    "GET /games/{game_id}/finalize": Rule(SCORERS),
    "POST /games/{game_id}/finalize": Rule(SCORERS, {"playCount": 1}),
    "POST /games/{game_id}/reopen": Rule(OPERATOR, path_values=FINAL_GAME),
    "GET /games/{game_id}/reopenings": Rule(OPERATOR),
}

SHEET_RULES = {
    "GET /sheets": Rule(SIGNED_IN),
    "GET /sheets/{sheet_id}/pdf": Rule(STAFF),
    "POST /sheets/{sheet_id}/resend": Rule(STAFF),
    "POST /sheets/export": Rule(STAFF, {"sheetId": "{sheet_id}"}),
    "GET /teams/{team_id}/exports/season.csv": Rule(STAFF),
    "GET /teams/{team_id}/exports/games/{game_id}.csv": Rule(STAFF),
    "GET /teams/{team_id}/exports/games/{game_id}/maxpreps.txt": Rule(STAFF),
}

RULES = (
    PUBLIC_RULES
    | ACCOUNT_RULES
    | ORGANIZATION_RULES
    | TEAM_RULES
    | PLAYER_RULES
    | EVENT_RULES
    | GAME_RULES
    | SHEET_RULES
)
