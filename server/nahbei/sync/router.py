from fastapi import APIRouter

from nahbei.accounts.dependencies import CurrentUser
from nahbei.core.dependencies import DatabaseSession, Now, commit_in_handler_thread
from nahbei.sync import service
from nahbei.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
@commit_in_handler_thread
def synchronize(
    body: SyncRequest, user: CurrentUser, session: DatabaseSession, now: Now
) -> SyncResponse:
    """Apply queued mutations and pull changed entries. Repeat the call while `hasMore` is true."""
    return service.synchronize(session, user_id=user.id, request=body, now=now)
