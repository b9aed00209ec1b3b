"""Derives every statistic from a play log. Pure: no database, network or clock."""
