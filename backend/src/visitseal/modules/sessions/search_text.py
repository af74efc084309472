"""Folds text as the app's own search does, so that a query finds the same sessions in both."""

import re
import unicodedata

IGNORED_CHARACTERS = re.compile("[\u0300-\u036f\u064b-\u065f'`\u00b4\u02bc\u2018\u2019]")
# Unicode has no decomposition for these letters.
LETTER_FOLDS = str.maketrans(
    {"đ": "d", "ø": "o", "ł": "l", "\u0131": "i", "ß": "ss", "æ": "ae", "œ": "oe"}
)


def fold_for_search(text: str) -> str:
    """Remove case, accents and apostrophes."""
    decomposed = unicodedata.normalize("NFD", text.lower())
    return IGNORED_CHARACTERS.sub("", decomposed).translate(LETTER_FOLDS)
