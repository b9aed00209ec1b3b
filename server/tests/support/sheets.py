from io import BytesIO

from pypdf import PdfReader

from tests.support.scoring import ScorerDevice


def extract_pdf_text(pdf):
    """Return the metadata and the text of every page, with white space collapsed."""
    reader = PdfReader(BytesIO(pdf))
    parts = [*map(str, reader.metadata.values()), *(page.extract_text() for page in reader.pages)]
    return " ".join(" ".join(parts).split())


def finalize_new_game(client, factory, *, operator, team):
    """Finalize a 2-0 home win against a new opponent, and return the team's sheet."""
    opponent = factory.create_team(factory.create_organization())
    device = ScorerDevice(client, factory.create_game(team, opponent), operator)
    device.record("fg2_made", team=team)
    device.finalize()
    return get_latest_sheet(client, user=operator, team=team)


def get_latest_sheet(client, *, user, team):
    return client.get("/sheets", user=user, params={"teamId": str(team.id)}).json()["items"][0]


def export_sheet(client, *, user, sheet):
    return client.post("/sheets/export", user=user, json={"sheetId": sheet["id"]})
