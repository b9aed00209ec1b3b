"""Lays out a `SheetContent` as a PDF. Nothing here reads the database."""
