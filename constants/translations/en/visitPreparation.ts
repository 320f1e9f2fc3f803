import type { visitPreparation as de } from '../de/visitPreparation';

export const visitPreparation: typeof de = {
  title: 'Prepare for the visit',
  sheet: {
    title: 'Your sheet for the visit',
    text: "Your answers and examples in the order of the assessor's report, in German, so that nothing gets lost in the conversation.",
    missing: 'The assessor goes through every question, so first add the answers that are missing.',
    editAnswers: 'View answers and examples',
    share: 'Print or share the sheet',
  },
  checklist: {
    title: 'Have ready',
    progress: '{{done}} of {{total}} done',
    companion: 'Someone will be there',
    companionText: 'Ideally whoever helps day to day',
    diary: 'A diary of one or two weeks',
    diaryText: 'Where was help needed, at night too?',
    medication: 'Medication plan',
    medicationText: 'The GP can print it',
    reports: "Doctors' and hospital reports",
    reportsText: 'Above all the latest discharge letter',
    aids: 'Aids',
    aidsText: 'Walker, hearing aid, glasses, pads',
    careRecords: "The care service's records",
    careRecordsText: 'If one already visits',
  },
  expectations: {
    title: 'What to expect',
    visit: 'A visit at home',
    visitText:
      'Someone from the Medical Service or an independent assessor comes. A phone call is not enough for a first assessment or after an objection.',
    ordinaryDay: 'Describe an ordinary day',
    ordinaryDayText:
      'Everyday help counts, not the diagnosis. Include the nights, and neither play down nor exaggerate. Many people seem fitter during the visit than they are.',
    appointment: 'Do not refuse the appointment',
    appointmentText: 'That can cost the benefits. If it does not suit you, ask for another one.',
    withdrawal: 'Do not rush to withdraw your application',
    withdrawalText:
      'Since 2027 you may be invited to withdraw before the visit. You do not have to agree, and you would probably lose your application date.',
  },
  source: '§§ 18, 18a, 142a SGB XI · As of 10 January 2027',
};
