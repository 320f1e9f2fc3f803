import { DEADLINE_LEAD_DAYS, type Reminder } from '@/lib/reminders/types';
import type { CareTimeline } from '@/services/api/generated/types.gen';

import { getApplyByDate } from './applyBy';
import { type DeadlineKind, listTimelineEntries } from './deadlineEntries';
import { getLateArrivalDueOn, getSuspensionEnd } from './stage';
import { getApplicationTarget, TIMELINE_TARGET } from './targets';

// The family can do nothing ahead of the fund's own limits, so those notify on the day only.
const FUND_LIMIT: Partial<Reminder> = { leadDays: [0], isFundLimit: true };
const FIELDS_BY_KIND: Partial<Record<DeadlineKind, Partial<Reminder>>> = {
  objection: {},
  courtAction: {},
  levelEnd: { target: TIMELINE_TARGET },
  assessment: FUND_LIMIT,
  assessorList: FUND_LIMIT,
  decision: FUND_LIMIT,
  inactivityAction: FUND_LIMIT,
};

interface Options {
  profileId: string;
  today: string;
  /** The profile has no level, and its first application is begun or finished but not sent. */
  hasUnsentApplication?: boolean;
}

export function listTimelineReminders(
  timeline: CareTimeline,
  { profileId, today, hasUnsentApplication }: Options,
): Reminder[] {
  const reminders: Reminder[] = [];
  function addReminder(name: string, dueOn: string | null | undefined, fields: Partial<Reminder> = {}): void {
    if (!dueOn || dueOn < today) return;
    const defaults = { kind: 'deadline', leadDays: DEADLINE_LEAD_DAYS, target: TIMELINE_TARGET } as const;
    reminders.push({ ...defaults, id: `${profileId}:${name}`, profileId, dueOn, ...fields });
  }

  for (const { kind, dueOn, application } of listTimelineEntries(timeline, today)) {
    const fields = FIELDS_BY_KIND[kind];
    if (!fields) continue;
    const isMissedObjection = kind === 'objection' && dueOn !== null && dueOn < today;
    addReminder(
      `${application.id}:${kind}`,
      isMissedObjection ? getLateArrivalDueOn(application, today) : dueOn,
      { target: getApplicationTarget(application, { profileId, timeline }), ...fields },
    );
  }
  const [latest] = timeline.applications;
  if (hasUnsentApplication && (!latest || latest.noticeOn))
    addReminder('applyBy', getApplyByDate(timeline, today));
  addReminder('suspensionEnd', latest && getSuspensionEnd(latest), FUND_LIMIT);
  addReminder('visit', latest?.visitOn, { kind: 'appointment' });
  addReminder('adviceVisit', timeline.adviceVisit?.deadline?.dueOn);
  return reminders;
}
