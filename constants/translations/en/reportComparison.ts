import type { reportComparison as de } from '../de/reportComparison';

export const reportComparison: typeof de = {
  title: 'Compare the report',
  missingAnswers:
    'For the comparison we need your answer to every question. Then you enter the figures from the report.',
  missingApplication: 'No notice is recorded for this application',
  sums: {
    title: 'Which sums does the report give?',
    description:
      'Under each module you will find “Summe der Einzelpunkte”. Enter that, not the weighted points.',
    label: 'Module {{number}}: {{title}}',
    hint: '0 to {{max}}',
    noReport: 'No report received? Request it here',
  },
  mismatch: {
    title: 'The sums do not match the notice',
    level: 'Report: {{reportLevel}}. Notice: {{noticeLevel}}.',
    points: 'Report: {{points}} points. Notice: {{noticePoints}} points.',
    otherRuleSet: 'That fits the points table of another year. Is the application date entered correctly?',
    advice: 'If your entries are right, ask the care fund how it reached its result.',
    tooLow:
      'If your entries are right, the notice is probably too low. Write to the care fund before the deadline.',
    action: 'Check the sums',
  },
  module: {
    description:
      'The report differs here. Your answers are filled in. Change whatever is ticked differently in the report.',
    sum: 'Entered: {{sum}} · In the report: {{reportSum}}',
    mismatchTitle: 'The sum does not match yet',
    mismatchText:
      'Your entries add up to {{sum}}, but the report says {{reportSum}}. The comparison may then miss differences.',
    continueAnyway: 'Continue anyway',
    checkAgain: 'Check again',
  },
  result: {
    report: 'In the report',
    own: 'Your estimate',
    decisive_one: 'It comes down to this question',
    decisive_other: 'It comes down to these {{count}} questions',
    decisiveText:
      'If your view applies here, that makes {{points}} points. Care level {{level}} needs {{threshold}}.',
    noEffect: 'The differences do not change the level',
    noEffectText:
      'Even if your higher rating applies everywhere, that makes {{points}} points, which is not enough for a higher level than in the report.',
    noDifferences: 'We found no differences',
    noDifferencesText:
      'Going by your entries, the report rates the questions as you do. If more help is needed later, you can request a higher level.',
    incomplete: 'The comparison is not complete yet',
    incompleteText:
      'In module {{number}} your entries do not add up to the sum in the report. A decisive difference may be missing there.',
    specialNeedTitle: 'Special need constellation',
    specialNeedText:
      'You said that neither arms nor legs can be used. Care level 5 is then possible with fewer points.',
    reportHigher:
      'On other questions the report sees more need for help than you do. After an objection everything can be rated again.',
    others_one: 'One more difference',
    others_other: '{{count}} more differences',
    change: 'In the report: {{report}}. Your answer: {{own}}.',
    privateInsurance:
      'Private insurance normally has no formal objection. Ask in writing for a review, and name these questions.',
    edit: 'Change your entries',
  },
  actions: {
    writeReasons: 'Write the reasons',
    writeObjection: 'Write the objection',
    checkModule: 'Check module {{number}}',
    findAdvice: 'Get advice',
    finish: 'Done',
  },
};
