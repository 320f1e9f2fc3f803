"""Random work on three phones: the owner's, and two of one editor."""

import random
from datetime import timedelta

import pytest

STEP_COUNT = 120
CLOCK_OFFSETS = [timedelta(days=days) for days in (-400, -1, 0, 0, 1, 365)]


class Simulation:
    def __init__(self, phones, *, clock, seed):
        self.phones = phones
        self.clock = clock
        self.random = random.Random(seed)
        self.written_texts = set()
        # Texts that a user had on screen when they replaced or deleted them.
        self.dropped_texts = set()
        # Maps each text that was written as private, and never shared, to its writer.
        self.private_texts = {}

    def run_step(self):
        phone = self.random.choice(self.phones)
        actions = [self.create, self.edit, self.delete, self.tick, self.toggle_visibility]
        actions += [self.shift_clock, self.lose_response, self.sync]
        [action] = self.random.choices(actions, weights=[2, 8, 1, 2, 2, 1, 1, 5])
        self.clock.advance(seconds=self.random.randrange(120))
        action(phone)

    def pick_entry(self, phone):
        """Return one of the two oldest entries that the phone may edit, so that edits collide."""
        is_owner = phone is self.phones[0]
        entries = [
            entry
            for entry in phone.entries.values()
            if is_owner or entry["authorId"] == phone.user_id
        ]
        entries.sort(key=lambda entry: entry.get("createdSequence", STEP_COUNT))
        return self.random.choice(entries[:2]) if entries else None

    def create_text(self, phone, visibility):
        text = f"text {len(self.written_texts)}"
        self.written_texts.add(text)
        if visibility == "private":
            self.private_texts[text] = phone.user_id
        return text

    def create(self, phone):
        visibility = self.random.choice(["circle", "circle", "private"])
        phone.create(self.create_text(phone, visibility), type="task", visibility=visibility)

    def edit(self, phone):
        if entry := self.pick_entry(phone):
            self.dropped_texts.add(entry["text"])
            phone.edit(entry["id"], text=self.create_text(phone, entry["visibility"]))

    def delete(self, phone):
        if entry := self.pick_entry(phone):
            self.dropped_texts.add(entry["text"])
            phone.delete(entry["id"])

    def tick(self, phone):
        if (entry := self.pick_entry(phone)) and entry["type"] == "task":
            phone.tick(entry["id"], is_done=self.random.random() < 0.5)

    def toggle_visibility(self, phone):
        if (entry := self.pick_entry(phone)) and entry["authorId"] == phone.user_id:
            is_private = entry["visibility"] == "private"
            if is_private:
                self.private_texts.pop(entry["text"], None)
            phone.edit(entry["id"], visibility="circle" if is_private else "private")

    def shift_clock(self, phone):
        phone.clock_offset = self.random.choice(CLOCK_OFFSETS)

    def lose_response(self, phone):
        phone.send()

    def sync(self, phone):
        assert not any(phone.sync())
        for entry in phone.entries.values():
            assert self.private_texts.get(entry["text"], phone.user_id) == phone.user_id
            assert entry["visibility"] == "circle" or entry["authorId"] == phone.user_id


def get_shared_entries(phone):
    return {key: entry for key, entry in phone.entries.items() if entry["visibility"] == "circle"}


@pytest.mark.parametrize("seed", range(6))
def test_phones_converge_and_no_text_is_lost_or_leaked(
    owner_phone, editor_phone, create_phone, clock, seed
):
    phones = [owner_phone, editor_phone, create_phone(editor_phone.client)]
    simulation = Simulation(phones, clock=clock, seed=seed)

    for _ in range(STEP_COUNT):
        simulation.run_step()
    for phone in phones * 2:
        simulation.sync(phone)

    for phone in phones:
        new_phone = create_phone(phone.client)
        simulation.sync(new_phone)
        assert phone.entries == new_phone.entries
        assert get_shared_entries(phone) == get_shared_entries(owner_phone)
    kept_texts = {text for phone in phones for text in phone.texts}
    assert simulation.written_texts - simulation.dropped_texts <= kept_texts
