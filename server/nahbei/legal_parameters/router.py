from fastapi import APIRouter

from nahbei.core.dependencies import DatabaseSession
from nahbei.core.routing import TransactionRoute
from nahbei.legal_parameters import service
from nahbei.legal_parameters.schemas import LegalParameterPublic

router = APIRouter(tags=["legal parameters"], route_class=TransactionRoute)


@router.get("/legal-parameters")
def list_legal_parameters(session: DatabaseSession) -> list[LegalParameterPublic]:
    """List past, current and future rows. The phone caches them and selects by date."""
    rows = service.list_parameter_rows(session)
    return [LegalParameterPublic.model_validate(row) for row in rows]
