import type { stages as de } from '../de/applicationStages';

export const stages: typeof de = {
  sent: {
    title: 'Waiting for the appointment',
    text: 'The assessor will contact you. Until then, note down where help is needed in everyday life.',
  },
  overdueAssessment: {
    title: 'Still no appointment?',
    text: 'By our count, the assessment should have taken place by now. Ask the fund in writing.',
  },
  visitScheduled: {
    title: 'The assessment visit is coming up',
    text: 'The visit is on <date/>. The caregiver should be there.',
  },
  visitDone: {
    title: 'Waiting for the notice',
    text: 'Record the notice as soon as it arrives. Keep the envelope too.',
  },
  overdue: {
    title: 'The decision is due',
    text: 'By our count, the fund’s time ran out on <date/>. Ask in writing what is holding it up.',
  },
  decided: {
    title: 'Is the notice right?',
    text: 'An objection must reach the fund by <date/>. The reasons can follow later.',
  },
  decidedPrivately: {
    title: 'Is the decision right?',
    text: 'If not, write to the insurer soon and ask for a second assessment. If it names a time limit, keep to it.',
  },
  objectionMissed: {
    title: 'The deadline has passed',
    text: 'It ended on <date/>. If the notice is wrong, you still have options.',
  },
  lateArrival: {
    title: 'You may still be able to object',
    text: 'The safe deadline has passed. Because the notice arrived late, it may run until <date/>. Tell the fund the day it arrived.',
  },
  lateObjection: {
    title: 'The objection may have been late',
    text: 'The deadline was <date/>. Ask the fund whether it accepts the objection.',
  },
  objected: {
    title: 'Now give your reasons',
    text: 'Compare the report with your everyday life. The differences become your reasons. If the fund sets a date for them, keep to it.',
  },
  reasonsSent: {
    title: 'Waiting for the answer',
    text: 'The fund is reviewing the objection. There may be another assessment visit.',
  },
  answered: {
    title: 'Is the answer right?',
    text: 'You can challenge the decision on your objection at the social court until <date/>, with no court fees. Get advice first.',
  },
  upheld: {
    title: 'Your objection succeeded',
    text: 'Are you happy with the new level? If not, get advice soon. The time for a court action ends on <date/>.',
  },
  levelEnded: {
    title: 'The care level has expired',
    text: 'It was limited until <date/>, so our amounts no longer include it. Is help still needed? Ask the fund straight away what applies now.',
  },
  closed: {
    title: 'All done',
    text: 'There is nothing more to do here. If more help becomes necessary, you can apply again at any time.',
  },
  refused: {
    title: 'No care level this time',
    text: 'If more help becomes necessary, you can apply again at any time.',
  },
};
