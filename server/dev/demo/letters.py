from datetime import timedelta
from uuid import uuid4

from sqlmodel import Session

from dev.demo.family import DemoFamily
from dev.letter_examples import get_example_values
from nahbei.letters.schemas import LetterSave
from nahbei.letters.service import save_letter
from nahbei.profiles.models import CareLevel


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Add the two letters with which Anna applied, so that later ones find the details."""
    sent_on = family.today - timedelta(days=55)
    need_started_on = sent_on - timedelta(days=40)
    # A first application is refused for a profile that already has a level.
    granted_level, family.profile.care_level = family.profile.care_level, CareLevel.NONE
    for letter_type in ("power_of_attorney", "initial_application"):
        values = {**get_example_values(letter_type), "needStartedOn": need_started_on.isoformat()}
        letter = save_letter(
            session,
            profile=family.profile,
            has_health_consent=True,
            letter_id=uuid4(),
            request=LetterSave(letter_type=letter_type, values=values),
            now=family.now - (family.today - sent_on),
        )
        # Set directly, because the demo timeline already holds this application.
        letter.sent_on = sent_on
    family.profile.care_level = granted_level
