import type { CareApplication } from '@/lib/application/stage';
import type { CareTimeline, Deadline, RemedyDeadline } from '@/services/api/generated/types.gen';

type ApplicationOverrides = Partial<Omit<CareApplication, 'deadlines'>> & {
  deadlines?: Partial<CareApplication['deadlines']>;
};

export function createDeadline(dueOn: string): Deadline {
  return { startsOn: '2026-11-16', periodLength: 1, legalBasis: '§ 84 SGG', reviewedOn: '2027-01-10', dueOn };
}

export function createRemedyDeadline(dueOn: string, overrides: Partial<RemedyDeadline> = {}): RemedyDeadline {
  return {
    ...createDeadline(dueOn),
    startsOn: '2026-12-21',
    deliveryDayCount: 4,
    notifiedOn: '2026-12-25',
    periodEndsOn: dueOn,
    lateArrivalDueOn: null,
    ...overrides,
  };
}

/** An application that was sent on 2026-11-16 and has no deadlines. */
export function createApplication({ deadlines, ...overrides }: ApplicationOverrides = {}): CareApplication {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    kind: 'initial',
    sentOn: '2026-11-16',
    appliedOn: '2026-11-16',
    receivedOn: null,
    needStartedOn: null,
    isUrgent: false,
    shortLimitReason: 'none',
    visitOn: null,
    noticeOn: null,
    noticeReceivedOn: null,
    hasRemedyInstruction: true,
    decidedCareLevel: null,
    decidedPoints: null,
    previousCareLevel: 0,
    finalCareLevel: null,
    levelStatus: null,
    levelStartsOn: null,
    levelEndsOn: null,
    objectionSentOn: null,
    objectionReasonsSentOn: null,
    answerOn: null,
    answeredCareLevel: null,
    isAccepted: false,
    ...overrides,
    deadlines: {
      assumedReceipt: null,
      levelEnd: null,
      benefitStart: null,
      assessment: null,
      assessorList: null,
      decision: null,
      latePayment: null,
      objection: null,
      inactivityAction: null,
      courtAction: null,
      ...deadlines,
    },
  };
}

/** An application with level 2 from a notice of 2026-12-21, open to objection until 2027-01-25. */
export function createDecidedApplication({
  deadlines,
  ...overrides
}: ApplicationOverrides = {}): CareApplication {
  return createApplication({
    noticeOn: '2026-12-21',
    decidedCareLevel: 2,
    finalCareLevel: 2,
    ...overrides,
    deadlines: { objection: createRemedyDeadline('2027-01-25'), ...deadlines },
  });
}

export function createTimeline(...applications: CareApplication[]): CareTimeline {
  return { applications, applyByOn: '2027-01-29', adviceVisit: null };
}
