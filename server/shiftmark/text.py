from anyascii import anyascii


def fold_text(text: str) -> str:
    """Returns the form that searching and sorting compare: lowercase ASCII, without accents."""
    return anyascii(text).lower()
