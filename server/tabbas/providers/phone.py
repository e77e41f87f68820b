import re

import phonenumbers

PHONE_PATTERN = r"^\+234[0-9]{10}$"


def is_valid_phone(phone: str) -> bool:
    """Return whether phone is +234 and 10 digits, in a range that Nigeria has allocated."""
    if not re.fullmatch(PHONE_PATTERN, phone):
        return False
    return phonenumbers.is_valid_number(phonenumbers.parse(phone))
