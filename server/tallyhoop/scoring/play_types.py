from enum import StrEnum


class PlayType(StrEnum):
    FG2_MADE = "fg2_made"
    FG2_MISS = "fg2_miss"
    FG3_MADE = "fg3_made"
    FG3_MISS = "fg3_miss"
    FT_MADE = "ft_made"
    FT_MISS = "ft_miss"
    OFFENSIVE_REBOUND = "oreb"
    DEFENSIVE_REBOUND = "dreb"
    ASSIST = "ast"
    STEAL = "stl"
    BLOCK = "blk"
    TURNOVER = "to"
    FOUL = "foul"
    TECHNICAL_FOUL = "technical_foul"
    CHARGE = "charge"
    DEFLECTION = "deflection"
    SUB_IN = "sub_in"
    SUB_OUT = "sub_out"
    TIMEOUT = "timeout"
    SCORE_ADJUSTMENT = "score_adjustment"
    PERIOD_END = "period_end"
    VOID = "void"


POINTS_BY_TYPE = {PlayType.FG2_MADE: 2, PlayType.FG3_MADE: 3, PlayType.FT_MADE: 1}
MADE_FIELD_GOAL_TYPES = frozenset({PlayType.FG2_MADE, PlayType.FG3_MADE})
THREE_POINT_TYPES = frozenset({PlayType.FG3_MADE, PlayType.FG3_MISS})
FIELD_GOAL_TYPES = THREE_POINT_TYPES | {PlayType.FG2_MADE, PlayType.FG2_MISS}
SUBSTITUTION_TYPES = frozenset({PlayType.SUB_IN, PlayType.SUB_OUT})
FOUL_TYPES = frozenset({PlayType.FOUL, PlayType.TECHNICAL_FOUL})
