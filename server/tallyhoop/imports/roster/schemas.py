from tallyhoop.schemas import ApiModel, Jersey, Name


class ImportedPlayer(ApiModel):
    first_name: Name
    last_name: Name
    jersey: Jersey


class RosterImportPreview(ApiModel):
    players: list[ImportedPlayer]
    skipped_row_count: int
