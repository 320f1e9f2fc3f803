from sqlmodel import Session

from nahbei.core.content import CONTENT_DIRECTORY, read_content_file, store_content_rows
from nahbei.legal_parameters.models import LegalParameter
from nahbei.legal_parameters.schemas import LegalParameterPublic


def read_parameter_files() -> list[LegalParameter]:
    return [
        LegalParameter(**parameter.model_dump(by_alias=False))
        for path in sorted((CONTENT_DIRECTORY / "legal_parameters").glob("*.yaml"))
        for parameter in read_content_file(path, list[LegalParameterPublic])
    ]


def load_legal_parameters(session: Session, *, overwrite: bool) -> int:
    rows = read_parameter_files()
    return store_content_rows(session, rows, key_fields=("code", "valid_from"), overwrite=overwrite)
