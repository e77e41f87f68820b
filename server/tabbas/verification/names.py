"""Name matching by equality and explicit aliases. Similarity alone never gives a match."""

from collections import Counter
from collections.abc import Callable
from difflib import get_close_matches
from typing import NamedTuple

from tabbas.verification.name_aliases import is_contraction, is_same_name
from tabbas.verification.name_tokens import NameTokens, PersonName, tokenize_names
from tabbas.verification.schemas import CheckReason

# Submitted middle names that the record may lack.
MAX_EXTRA_TOKEN_COUNT = 1
# Chooses between the two mismatch reasons only.
PARTIAL_MATCH_SIMILARITY = 0.8


class RecordToken(NamedTuple):
    text: str
    is_equivalent: Callable[[str, str], bool]
    is_required: bool


def is_same_given_name(token: str, other_token: str) -> bool:
    return is_same_name(token, other_token) or is_contraction(token, other_token)


def is_same_middle_name(token: str, other_token: str) -> bool:
    is_initial = token == other_token[0] or other_token == token[0]
    return is_initial or is_same_given_name(token, other_token)


def can_pair_tokens(
    record: list[RecordToken], submitted: Counter[str], max_extra_count: int
) -> bool:
    """Search for a pairing, in any order, that uses each submitted token at most once."""
    if not record:
        return submitted.total() <= max_extra_count
    token, *remaining = record
    if any(
        can_pair_tokens(remaining, submitted - Counter([text]), max_extra_count)
        for text in submitted
        if token.is_equivalent(token.text, text)
    ):
        return True
    # Once a middle name is skipped, any extra submitted token conflicts with it.
    return not token.is_required and can_pair_tokens(remaining, submitted, max_extra_count=0)


def is_match(tokens: NameTokens) -> bool:
    if not tokens.first or not tokens.last:
        return False
    record = [
        *(RecordToken(text, is_same_name, is_required=True) for text in tokens.last),
        *(RecordToken(text, is_same_given_name, is_required=True) for text in tokens.first),
        *(RecordToken(text, is_same_middle_name, is_required=False) for text in tokens.middle),
    ]
    return can_pair_tokens(record, Counter(tokens.submitted), MAX_EXTRA_TOKEN_COUNT)


def is_partial_match(tokens: NameTokens) -> bool:
    return any(
        is_same_given_name(text, submitted_text)
        or get_close_matches(text, [submitted_text], cutoff=PARTIAL_MATCH_SIMILARITY)
        for text in tokens.first + tokens.middle + tokens.last
        for submitted_text in tokens.submitted
    )


def compare_names(submitted_name: str, record_name: PersonName) -> CheckReason | None:
    """Return the reason why the names differ, or None if they match."""
    tokens = tokenize_names(submitted_name, record_name)
    if is_match(tokens):
        return None
    return CheckReason.PARTIAL_NAME_MATCH if is_partial_match(tokens) else CheckReason.NAME_MISMATCH
