"""Store the content of files uncompressed, so that a chunk is read without those before it"""

from alembic import op

revision = "0015"
down_revision = "0014"

# Concatenation makes a new value. Assigning the column to itself would keep the stored one.
DECOMPRESS_CONTENTS = """
UPDATE files SET content = content || ''::bytea WHERE pg_column_compression(content) IS NOT NULL
"""


def upgrade() -> None:
    op.execute("ALTER TABLE files ALTER COLUMN content SET STORAGE EXTERNAL")
    op.execute(DECOMPRESS_CONTENTS)
