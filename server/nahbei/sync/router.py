from fastapi import APIRouter

from nahbei.accounts.dependencies import CurrentUser
from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.core.routing import TransactionRoute
from nahbei.sync import service
from nahbei.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"], route_class=TransactionRoute)


@router.post("/sync")
def synchronize(
    body: SyncRequest, user: CurrentUser, session: DatabaseSession, now: Now
) -> SyncResponse:
    """Apply queued mutations and pull changed entries. Repeat the call while `hasMore` is true."""
    return service.synchronize(session, user_id=user.id, request=body, now=now)
