import {
  createEntry,
  createPage,
  createSaveChange,
  createTestLogbook,
  LOGBOOK_IDS,
} from '@/test/logbookFactories';

import { iterateEntries } from './logbook';
import { getEntryPermissions } from './permissions';
import { applyPage } from './replica';
import { listSeries } from './series';
import { listOpenTasks, listTaskReminders } from './tasks';
import { createSearch, listTimelineRows, listWeekDays } from './timeline';

const { profileId, userId } = LOGBOOK_IDS;
const december = createEntry({ text: 'december', occurredAt: '2026-12-24T10:00:00Z' });
const january = createEntry({ text: 'january', occurredAt: '2027-01-05T10:00:00Z' });

const getTexts = (entries) => [...entries].map(({ text }) => text);

describe('replica', () => {
  const months = applyPage({}, createPage([december, january]));

  test('an entry moved to another month leaves its old one', () => {
    const result = applyPage(months, createPage([{ ...december, occurredAt: '2027-01-06T10:00:00Z' }]));

    expect(Object.values(result).map(getTexts)).toEqual([['december', 'january']]);
  });

  test('an unchanged month keeps its array, so it is not written again', () => {
    const result = applyPage(months, createPage([], { deletedEntryIds: [january.id] }));

    expect(result['2026-12']).toBe(months['2026-12']);
  });
});

describe('queue on top of the replica', () => {
  test('a pending entry is sorted in by its time', () => {
    const change = createSaveChange({ text: 'between', occurredAt: '2026-12-31T10:00:00.000Z' });

    expect(getTexts(iterateEntries(createTestLogbook([december, january], [change])))).toEqual([
      'january',
      'between',
      'december',
    ]);
  });

  test('an entry that is both pulled and still queued appears once', () => {
    const change = { ...createSaveChange({ text: 'january' }, january), baseVersion: null };

    expect(getTexts(iterateEntries(createTestLogbook([january], [change])))).toEqual(['january']);
  });

  test('a pending edit keeps the author and the tick', () => {
    const task = createEntry({ type: 'task', authorId: 'jonas', done: true });
    const logbook = createTestLogbook([task], [createSaveChange({ type: 'task', text: 'edited' }, task)]);

    expect([...iterateEntries(logbook)]).toMatchObject([
      { text: 'edited', authorId: 'jonas', done: true, isPending: true },
    ]);
  });

  test('a pending delete hides the entry', () => {
    const change = { kind: 'delete_entry', profileId, entryId: january.id, baseVersion: january.version };

    expect(getTexts(iterateEntries(createTestLogbook([december, january], [change])))).toEqual(['december']);
  });

  test('changes of another profile are ignored', () => {
    const change = { ...createSaveChange({ text: 'other' }), profileId: 'other' };

    expect(getTexts(iterateEntries(createTestLogbook([], [change])))).toEqual([]);
  });
});

describe('timeline', () => {
  const lastMinute = createEntry({ type: 'mood', occurredAt: '2026-12-31T22:59:00Z' });
  const midnight = createEntry({ type: 'visit', occurredAt: '2026-12-31T23:00:00Z' });
  const logbook = createTestLogbook([lastMinute, midnight]);

  test('a day ends at midnight in Berlin', () => {
    expect(listTimelineRows(logbook, { lastDate: '2026-12-31' }, 10)).toMatchObject([{ entry: lastMinute }]);
  });

  test('the week runs from Monday and lists the types of each day', () => {
    const days = listWeekDays(logbook, '2027-01-03');

    expect(days.map(({ date, types }) => `${date.slice(-2)}${types}`)).toEqual([
      '28',
      '29',
      '30',
      '31mood',
      '01visit',
      '02',
      '03',
    ]);
  });

  test.each(['hausaerztin', 'ANRUFEN haus', 'їсти'])('the search finds "%s"', (query) => {
    expect(createSearch(() => 'Hausärztin anrufen, їсти')(query)(january)).toBe(true);
  });
});

describe('tasks', () => {
  const createTask = (text, dueAt, fields = {}) => createEntry({ type: 'task', text, dueAt, ...fields });

  test('open tasks are sorted by due date, undated ones last', () => {
    const tasks = [
      createTask('undated', null),
      createTask('later', '2027-02-01T08:00:00Z'),
      createTask('done', '2027-01-01T08:00:00Z', { done: true }),
      createTask('sooner', '2027-01-11T08:00:00Z'),
    ];

    expect(getTexts(listOpenTasks(createTestLogbook(tasks)))).toEqual(['sooner', 'later', 'undated']);
  });

  test('a task reminds its assignee and not its author', () => {
    const logbook = createTestLogbook([createTask('a', '2027-01-11T15:00:00Z', { assigneeId: 'jonas' })]);

    expect(listTaskReminders(logbook, LOGBOOK_IDS)).toEqual([]);
    expect(listTaskReminders(logbook, { profileId, userId: 'jonas' })).toMatchObject([
      { dueOn: '2027-01-11', time: '16:00' },
    ]);
  });

  test.each([
    ['owner', { canEdit: true, canTick: true }],
    ['editor', { canEdit: false, canTick: true }],
    ['viewer', { canEdit: false, canTick: false }],
  ])('an assigned %s may %j', (role, expected) => {
    const task = createTask('a', null, { authorId: 'jonas', assigneeId: userId });

    expect(getEntryPermissions(task, { role }, userId)).toEqual(expected);
  });
});

test('a chart leaves out conflict notes and has room around a single value', () => {
  const weight = createEntry({ type: 'health', healthKind: 'weight', healthValue: '72' });

  const series = listSeries([weight, { ...weight, type: 'note', healthValue: '27' }]);

  expect(series).toMatchObject([{ kind: 'weight', points: [{ values: [72] }], ticks: [70, 72, 74] }]);
});
