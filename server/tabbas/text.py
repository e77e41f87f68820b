import unicodedata

# The Hausa hooked letters have no Unicode decomposition.
HOOKED_LETTERS = str.maketrans("ɓɗƙƴ", "bdky")


def fold_text(text: str) -> str:
    """Remove case and diacritics, so that "Ọláyínká" equals "olayinka"."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    base_characters = (
        character for character in decomposed if not unicodedata.combining(character)
    )
    return "".join(base_characters).translate(HOOKED_LETTERS)
