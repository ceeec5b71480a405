"""Keeps spreadsheets from evaluating a text cell of a CSV file as a formula."""

import re

# Leading apostrophes are included so that unescaping restores every text exactly.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text
