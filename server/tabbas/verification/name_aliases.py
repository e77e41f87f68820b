"""Equivalence of name tokens, from the tables in name_tables/."""

from pathlib import Path

TABLE_DIRECTORY = Path(__file__).parent / "name_tables"
# Longest first. The article assimilates before r and s: Abdurrahman, Abdussalam.
ABDUL_PREFIXES = ("abdul", "abdel", "abdal", "abdur", "abdus", "abdu", "abd")
# Yoruba, Igbo and Urhobo for God. Everyday use drops the element: Oluwaseun becomes Seun.
THEOPHORIC_AFFIXES = ("oluwa", "chukwu", "oghene")
MIN_STEM_LENGTH = 4


def read_table(table_name: str) -> list[list[str]]:
    lines = (TABLE_DIRECTORY / f"{table_name}.txt").read_text(encoding="utf-8").splitlines()
    return [line.split() for line in lines if line and not line.startswith("#")]


TITLES = {title for row in read_table("titles") for title in row}
CANONICAL_SPELLINGS = {spelling: row[0] for row in read_table("spellings") for spelling in row}


def normalize_spelling(token: str) -> str:
    if token in CANONICAL_SPELLINGS:
        return CANONICAL_SPELLINGS[token]
    for prefix in ABDUL_PREFIXES:
        if suffix := CANONICAL_SPELLINGS.get(token.removeprefix(prefix)):
            return f"abdul{suffix}"
    return token


CONTRACTION_PAIRS = {
    frozenset((normalize_spelling(short_form), normalize_spelling(full_name)))
    for short_form, *full_names in read_table("contractions")
    for full_name in full_names
}


def is_same_name(token: str, other_token: str) -> bool:
    return normalize_spelling(token) == normalize_spelling(other_token)


def is_affixed_form(stem: str, name: str) -> bool:
    return len(stem) >= MIN_STEM_LENGTH and any(
        name in (affix + stem, stem + affix) for affix in THEOPHORIC_AFFIXES
    )


def is_contraction(token: str, other_token: str) -> bool:
    """Return whether either token is a short form of the other."""
    is_listed = frozenset(map(normalize_spelling, (token, other_token))) in CONTRACTION_PAIRS
    return is_listed or is_affixed_form(token, other_token) or is_affixed_form(other_token, token)
