"""Three weeks of the family's logbook, up to this morning."""

from datetime import datetime, time, timedelta

from sqlmodel import Session

from dev.demo.family import DemoFamily
from dev.logbook_factories import create_entry
from nahbei.accounts.models import User
from nahbei.core.clock import BERLIN
from nahbei.logbook.models import EntryType, EntryVisibility, HealthKind

# Each of these maps a day, relative to today, to a value.
MOODS = {-19: 3, -17: 2, -15: 3, -12: 2, -10: 3, -8: 4, -5: 3, -1: 4}
HEALTH_VALUES = {
    HealthKind.WEIGHT: {-20: "63.4", -13: "62.8", -9: "62.9", -2: "62.5"},
    HealthKind.BLOOD_PRESSURE: {-18: "148/88", -14: "142/86", -11: "145/90", -5: "138/84"},
    HealthKind.TEMPERATURE: {-13: "37.9", -12: "38.2", -11: "37.4", -10: "36.9"},
    HealthKind.PAIN: {-16: "6", -12: "5", -7: "3"},
}


def create_demo_data(session: Session, family: DemoFamily) -> None:
    anna, jonas = family.anna, family.jonas

    def get_instant(day: int, clock_time: str) -> datetime:
        return datetime.combine(
            family.today + timedelta(day), time.fromisoformat(clock_time), BERLIN
        )

    def add(author: User, day: int, clock_time: str, text: str = "", **fields: object) -> None:
        occurred_at = min(get_instant(day, clock_time), family.now)
        create_entry(
            session,
            profile=family.profile,
            author=author,
            occurred_at=occurred_at,
            text=text,
            **fields,
        )

    def add_task(
        day: int, text: str, assignee: User, due_at: datetime, *, done: bool = False
    ) -> None:
        add(
            anna,
            day,
            "18:30",
            text,
            type=EntryType.TASK,
            assignee_id=assignee.id,
            due_at=due_at,
            done=done,
        )

    def add_visit(author: User, day: int, visitor: str, text: str, criterion: str | None) -> None:
        add(
            author,
            day,
            "08:10",
            text,
            type=EntryType.VISIT,
            visitor=visitor,
            criterion_number=criterion,
        )

    for day, mood in MOODS.items():
        add(anna, day, "19:00", type=EntryType.MOOD, mood=mood)
    for kind, values in HEALTH_VALUES.items():
        for day, value in values.items():
            add(anna, day, "08:30", type=EntryType.HEALTH, health_kind=kind, health_value=value)

    add(
        anna,
        -14,
        "07:45",
        "Allein nicht in die Dusche gekommen. Haare gewaschen.",
        criterion_number="4.4",
    )
    add(
        jonas, -9, "08:00", "Strümpfe und Hose gingen nur mit meiner Hilfe.", criterion_number="4.6"
    )
    add_visit(jonas, -6, "Jonas", "Auf der Treppe zweimal gestützt.", "1.5")
    add_visit(anna, -3, "Dr. Weber", "Neue Tabletten für den Blutdruck.", None)
    add_task(-6, "Rollator zur Reparatur bringen", jonas, get_instant(-4, "12:00"), done=True)
    add_task(-3, "Rezept abholen", jonas, get_instant(0, "16:00"))
    add_task(-2, "Hausärztin anrufen", anna, get_instant(1, "09:00"))
    add_task(-1, "Einkaufen", jonas, get_instant(2, "23:59"))

    add(
        anna,
        0,
        "07:20",
        "Ich brauche bald ein freies Wochenende.",
        visibility=EntryVisibility.PRIVATE,
    )
    add_visit(anna, 0, "Maria", "Beim Duschen fast alles übernommen.", "4.4")
    add(
        jonas,
        0,
        "08:45",
        type=EntryType.HEALTH,
        health_kind=HealthKind.BLOOD_PRESSURE,
        health_value="135/82",
    )
    add(anna, 0, "09:30", "Hat beim Frühstück viel erzählt.", type=EntryType.MOOD, mood=4)
