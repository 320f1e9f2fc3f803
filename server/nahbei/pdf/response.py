from typing import Any

from fastapi import Response


class PdfResponse(Response):
    media_type = "application/pdf"


# Pass as `responses=` beside `response_class=`, so that the generated client expects bytes.
PDF_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {PdfResponse.media_type: {"schema": {"type": "string", "format": "binary"}}}}
}
