from datetime import timedelta
from uuid import uuid4

from sqlmodel import Session

from dev.demo.family import DemoFamily
from nahbei.benefits.expenses import save_expense
from nahbei.benefits.profile_models import ReliefServiceType, TrackingStatus
from nahbei.benefits.schemas import BenefitTrackingValue, ExpenseValue
from nahbei.benefits.tracking import save_tracking


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Mama draws Pflegegeld and has two unclaimed invoices for household help this month."""
    granted = BenefitTrackingValue(
        status=TrackingStatus.GRANTED, status_set_on=family.today, remind_at=None
    )
    save_tracking(
        session, profile_id=family.profile.id, benefit_code="care_allowance", value=granted
    )
    for days_ago, amount_cents in ((6, 7200), (2, 4800)):
        value = ExpenseValue(
            benefit_code="relief_amount",
            provider_name="Alltagshilfe Sonnenschein",
            service_date=max(family.today - timedelta(days=days_ago), family.today.replace(day=1)),
            amount_cents=amount_cents,
            service_type=ReliefServiceType.EVERYDAY_SUPPORT,
        )
        save_expense(
            session, profile_id=family.profile.id, expense_id=uuid4(), value=value, now=family.now
        )
