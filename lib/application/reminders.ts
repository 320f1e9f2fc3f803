import { DEADLINE_LEAD_DAYS, type Reminder } from '@/lib/reminders/types';
import type { CareTimeline } from '@/services/api/generated/types.gen';

import { getApplyByDate } from './applyBy';
import { type DeadlineKind, listTimelineEntries } from './deadlineEntries';
import { getLateArrivalDueOn, getSuspensionEnd } from './stage';
import { getApplicationTarget, TIMELINE_TARGET } from './targets';

// The family can do nothing ahead of the fund's own limits, so those notify on the day only.
const LEAD_DAYS: Partial<Record<DeadlineKind, readonly number[]>> = {
  objection: DEADLINE_LEAD_DAYS,
  courtAction: DEADLINE_LEAD_DAYS,
  levelEnd: DEADLINE_LEAD_DAYS,
  assessment: [0],
  assessorList: [0],
  decision: [0],
  inactivityAction: [0],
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
    const leadDays = LEAD_DAYS[kind];
    if (!leadDays) continue;
    const isMissedObjection = kind === 'objection' && dueOn !== null && dueOn < today;
    addReminder(
      `${application.id}:${kind}`,
      isMissedObjection ? getLateArrivalDueOn(application, today) : dueOn,
      {
        leadDays,
        target:
          kind === 'levelEnd' ? TIMELINE_TARGET : getApplicationTarget(application, { profileId, timeline }),
      },
    );
  }
  const [latest] = timeline.applications;
  if (hasUnsentApplication && (!latest || latest.noticeOn))
    addReminder('applyBy', getApplyByDate(timeline, today));
  addReminder('suspensionEnd', latest && getSuspensionEnd(latest), { leadDays: [0] });
  addReminder('visit', latest?.visitOn, { kind: 'appointment' });
  addReminder('adviceVisit', timeline.adviceVisit?.deadline?.dueOn);
  return reminders;
}
