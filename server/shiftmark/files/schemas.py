from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer

from shiftmark.schemas import ResponseModel

# Holds a file's id, and reaches the client as its download path under the API's address.
FileUrl = Annotated[UUID, PlainSerializer(lambda file_id: f"/files/{file_id}", return_type=str)]


class UploadedFile(ResponseModel):
    id: UUID
    file_url: FileUrl
