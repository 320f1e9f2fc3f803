import { createEntry } from '@/test/logbookFactories';

import { createEmptyContent, createEntrySchema, createFormValues } from './entryForm';

const NOW = new Date('2027-01-10T09:00:30Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function parseForm(values, initial = createEmptyContent(NOW)) {
  return createEntrySchema(initial).safeParse({ ...createFormValues(initial, String), ...values });
}

test('values typed for another type are not saved', () => {
  const { data } = parseForm({
    type: 'mood',
    mood: 4,
    healthKind: 'weight',
    healthValue: '72',
    visitor: 'Maria',
  });

  expect(data).toMatchObject({ mood: 4, healthKind: null, healthValue: null, visitor: null });
});

test('an untouched time keeps its seconds', () => {
  expect(parseForm({ text: 'a' }).data.occurredAt).toBe(NOW.toISOString());
});

test('a due date without a time means the end of that day in Berlin', () => {
  expect(parseForm({ type: 'task', text: 'a', dueDate: '1.7.2027' }).data.dueAt).toBe(
    '2027-07-01T21:59:00.000Z',
  );
});

test('a private task has no assignee', () => {
  expect(
    parseForm({ type: 'task', text: 'a', assigneeId: 'jonas', visibility: 'private' }).data.assigneeId,
  ).toBeNull();
});

test('editing a conflict note keeps its health value', () => {
  const note = createEntry({ isConflictNote: true, healthKind: 'weight', healthValue: '70' });

  expect(parseForm({ text: 'edited' }, note).data).toMatchObject({ healthKind: 'weight', healthValue: '70' });
});

test.each([
  [{ text: ' ' }, 'text', 'required'],
  [{ text: 'x'.repeat(2001) }, 'text', 'too_long'],
  [{ text: 'a', time: '10:30' }, 'time', 'time_in_future'],
  [{ type: 'mood' }, 'mood', 'required'],
  [{ type: 'task', text: 'a', dueTime: '9' }, 'dueDate', 'required'],
])('case %# reports its error for the field', (values, field, code) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message: code }]);
});
