import type { reportComparison as de } from '../de/reportComparison';

export const reportComparison: typeof de = {
  title: 'Compare the report',
  missingAnswers:
    'For the comparison we need your answer to every question. Then you enter the figures from the report.',
  missingApplication: 'No notice is recorded for this application',
  sums: {
    title: 'Which sums does the report give?',
    description: 'Under each module you find "Summe der Einzelpunkte". These are not the weighted points.',
    label: 'Module {{number}}: {{title}}',
    hint: '0 to {{max}}',
    noReport: 'No report received? Request it here',
  },
  mismatch: {
    title: 'The sums do not match the notice',
    level: 'They give {{points}} points: {{reportLevel}}. The notice says: {{noticeLevel}}.',
    points: 'They give {{points}} points, but the notice says {{noticePoints}}.',
    advice: 'Please check the figures. If they are right, ask the care fund how it calculated.',
    objectionAdvice:
      'Please check the figures. If they are right, the notice is probably too low: write to the care fund before the deadline.',
    action: 'Check the sums',
  },
  module: {
    description:
      'The report differs here. Your answers are filled in. Change whatever is ticked differently in the report.',
    sum: 'Entered: {{sum}} · In the report: {{reportSum}}',
    mismatchTitle: 'The sum does not match yet',
    mismatchText:
      'Your entries give {{sum}} points, but the report says {{reportSum}}. The comparison may then miss differences.',
    continueAnyway: 'Continue anyway',
    checkAgain: 'Check again',
  },
  result: {
    report: 'In the report',
    own: 'Your estimate',
    decisive_one: 'This question is what matters',
    decisive_other: 'These {{count}} questions are what matters',
    decisiveText:
      'If your view applies here, that makes {{points}} points. Care level {{level}} needs {{threshold}}.',
    noEffect: 'The differences do not change the level',
    noEffectText:
      'Even if your higher rating applies everywhere, that makes {{points}} points, which is not enough for a higher level.',
    noDifferences: 'We found no differences',
    noDifferencesText:
      'By your entries the report rates the questions as you do. If more help is needed later, you can request a higher level.',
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
    writeReasons: 'Write the reasons',
  },
};
