"""Splits a submitted name and a registry name into comparable tokens."""

import re
from typing import NamedTuple

from tabbas.text import fold_text
from tabbas.verification.name_aliases import TITLES, is_same_name

APOSTROPHES = re.compile("['`´‘’ʻʼ]")
PLACEHOLDERS = re.compile(r"\b(n/a|nil|nill|null|none)\b")
# Never a whole name. Abdu is one, so it joins only to form a token of the other name.
BOUND_PREFIXES = {"abdul", "abdur", "abdus", "abdel", "abd", "abdal"}


class PersonName(NamedTuple):
    first: str
    middle: str
    last: str


class NameTokens(NamedTuple):
    submitted: list[str]
    first: list[str]
    middle: list[str]
    last: list[str]


def split_tokens(text: str) -> list[str]:
    folded_text = fold_text(APOSTROPHES.sub("", text))
    return re.findall(r"[^\W_]+", PLACEHOLDERS.sub(" ", folded_text))


def contains_name(tokens: list[str], name: str) -> bool:
    return any(is_same_name(token, name) for token in tokens)


def should_join(left: str, right: str, other_tokens: list[str]) -> bool:
    # An initial stays separate: "Daniel A" is not "Daniela".
    if len(left) == 1 or len(right) == 1:
        return False
    if contains_name(other_tokens, left) and contains_name(other_tokens, right):
        return False
    return left in BOUND_PREFIXES or contains_name(other_tokens, left + right)


def join_tokens(tokens: list[str], other_tokens: list[str]) -> list[str]:
    """Join adjacent tokens that other_tokens has as one, and Abdul with the next token."""
    joined_tokens: list[str] = []
    for token in tokens:
        if joined_tokens and should_join(joined_tokens[-1], token, other_tokens):
            joined_tokens[-1] += token
        else:
            joined_tokens.append(token)
    return joined_tokens


def split_record_field(text: str) -> list[str]:
    """Drop titles, unless the field holds nothing else: Prince is also a first name."""
    tokens = split_tokens(text)
    return [token for token in tokens if token not in TITLES] or tokens


def tokenize_names(submitted_name: str, record_name: PersonName) -> NameTokens:
    first, middle, last = map(split_record_field, record_name)
    record = first + middle + last
    untitled = [token for token in split_tokens(submitted_name) if token not in TITLES - {*record}]
    submitted = join_tokens(untitled, record)
    # A registry may split one given name across its first and middle fields.
    given = join_tokens(first + middle, submitted)
    first_count = len(join_tokens(first, submitted))
    return NameTokens(
        submitted, given[:first_count], given[first_count:], join_tokens(last, submitted)
    )
