import type { deadlines as de } from '../de/applicationDeadlines';

export const deadlines: typeof de = {
  title: 'Deadlines and dates',
  why: 'Why this date?',
  suspended: 'No fixed deadline at present',
  workingDays:
    'We count Monday to Friday without nationwide holidays, from the day after receipt. This is the earliest date: the post, your state’s holidays or missing documents can move it.',
  assumedReceipt:
    'You have not entered the day of receipt. To allow for the post, we cautiously assume {{date}}.',
  benefitStart: {
    title: 'Start of benefits',
    date: 'Probably from {{date}}',
    earlier_need:
      'Help was already needed before the month of the application. So the fund pays from the first of the month in which it received the application (§ 33 SGB XI).',
    need_in_same_month:
      'Help was not needed before the month of the application. So the fund pays from the application, but never before the need began (§ 33 SGB XI).',
    need_unknown:
      'The fund pays from the application. If help was already needed in an earlier month, it pays from the first of the month of the application (§ 33 SGB XI). Add the date since when help has been needed to the application above.',
    upgrade:
      'A higher level should apply from the day on which more help became necessary (§ 48 SGB X). How far back funds go is not settled, so we show the day of the application.',
    receipt: 'The date in the notice is binding.',
  },
  assessment: {
    title: 'Fast assessment',
    date: 'By {{date}}',
    why: 'In your situation the assessment must take place within {{length}} working days, counted from {{date}}. It often only establishes whether there is at least care level 2.',
  },
  assessorList: {
    title: 'Assessment or list of assessors',
    date: 'By {{date}}',
    why: 'If there has been no assessment {{length}} working days after {{date}}, the fund must give you a choice of independent assessors. Reply at once if it does.',
  },
  decision: {
    title: 'The fund’s decision',
    date: 'Due on {{date}} at the earliest',
    why: 'The fund has {{length}} working days for its notice, counted from {{date}}.',
    suspension:
      'Normally the fund must decide within {{length}} working days. The law suspends this limit until {{date}}. So there is no payment for waiting during that time either.',
    urgency:
      'The limit still applies to particularly urgent cases. If yours is one, tell the fund in writing.',
    afterSuspension: 'The law does not say how the count continues afterwards. Ask the fund then.',
    exception:
      'Until {{date}} this limit applies only to particularly urgent cases. The fund judges whether yours is one.',
  },
  latePayment: {
    title: 'Payment for the delay',
    date: 'Probably {{amount}}',
    why_one:
      'The fund’s limit ended on {{date}}. It owes {{weeklyAmount}} for each week begun after that. We count one week.',
    why_other:
      'The fund’s limit ended on {{date}}. It owes {{weeklyAmount}} for each week begun after that. We count {{count}} weeks.',
    conditions:
      'The fund must pay without being asked. If nothing comes, ask. Nothing is owed while the delay is not its fault, for instance if documents were missing or you moved the appointment.',
  },
  remedy: {
    delivery:
      'The notice is dated {{noticeDate}}. It counts as delivered {{dayCount}} days later, on {{date}}, even on a weekend or holiday.',
    period_one: 'From then you have one month, until {{date}}.',
    period_other:
      'Without a correct instruction on remedies you have {{count}} months from then, until {{date}}.',
    shift: 'That is a weekend or a holiday, so the period only ends on {{date}}.',
    lateArrival:
      'Because the letter arrived later, the period may run until {{date}}. Only the earlier date is safe.',
    safety: 'We show the earliest, safe date. If the letter arrived later, the period may be longer.',
  },
  objection: {
    title: 'Deadline to object',
    date: 'Must arrive by {{date}}',
    why: 'The signed objection must reach the fund by then. An e-mail or a call is not enough.',
  },
  courtAction: {
    title: 'Deadline for a court action',
    date: 'Must arrive by {{date}}',
    why: 'The action must reach the social court (Sozialgericht) by then. You pay no court fees.',
  },
  inactivityAction: {
    title: 'If no answer comes',
    date: 'Court action possible after {{date}}',
    why: 'If the fund has not decided {{length}} months after receipt (around {{date}}), you can bring an action for inactivity at the social court. Ask the fund first.',
  },
  levelEnd: {
    title: 'End of the care level',
    date: 'Limited until {{date}}',
    why: 'This date is from your notice. The fund may limit a care level in time if an improvement seems possible (§ 33 SGB XI).',
    advice:
      'Is help still needed? Then ask the fund for a new assessment some weeks ahead, so that there is no gap.',
  },
  adviceVisit: {
    title: 'Advice visit',
    date: 'By {{date}}, if you get the care allowance',
    optional: 'Optional for you',
    why: 'Anyone who gets the care allowance (Pflegegeld) must have an advice visit once every half-year. The next open half-year ends on {{date}}. Otherwise the fund can cut the allowance.',
    how: 'The visit is free. Arrange it with a care service or a recognised advice centre. With the combination benefit, ask the fund whether it is compulsory.',
    lastVisitOn: 'Last advice visit',
    receivesCareAllowance: 'We get the care allowance',
  },
};
