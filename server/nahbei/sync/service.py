from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from nahbei.logbook.pull import list_latest_cursors, read_page
from nahbei.privacy.history import record_profile_visits
from nahbei.sync.mutations import apply_mutations
from nahbei.sync.schemas import SyncRequest, SyncResponse


def synchronize(
    session: Session, *, user_id: UUID, request: SyncRequest, now: datetime
) -> SyncResponse:
    """Apply the mutations, then return one page of the first profile with changes."""
    results = apply_mutations(session, user_id=user_id, request=request, now=now)

    cursors = {cursor.profile_id: cursor for cursor in request.cursors}
    latest_cursors = list_latest_cursors(session, user_id=user_id)
    page = None
    for latest, role in latest_cursors:
        cursor = cursors.get(latest.profile_id)
        if cursor != latest:
            page = read_page(session, user_id=user_id, cursor=cursor, latest=latest)
            cursors[latest.profile_id] = page.cursor
            record_profile_visits(
                session, user_id=user_id, roles={latest.profile_id: role}, now=now
            )
            break

    return SyncResponse(
        results=results,
        profile_ids=[latest.profile_id for latest, _ in latest_cursors],
        page=page,
        has_more=any(cursors.get(latest.profile_id) != latest for latest, _ in latest_cursors),
    )
