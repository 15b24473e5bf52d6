"""Add employment history, assets and the IBAN"""

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    pass
