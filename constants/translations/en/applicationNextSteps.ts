import type { nextSteps as de } from '../de/applicationNextSteps';

export const nextSteps: typeof de = {
  showTimeline: 'View the timeline',
  unavailable: 'Your deadlines could not be loaded just now',
  idle: {
    owner: {
      title: 'Nothing is urgent. Are you using everything you are entitled to?',
      action: 'See benefits',
    },
    member: { title: 'Nothing is urgent. See what’s new.', action: 'Open the logbook' },
  },
  steps: {
    startEstimate: {
      title: 'Find out which care level is likely',
      action: 'Start the estimate',
    },
    finishEstimate: {
      title: 'Carry on with your estimate',
      action: 'Continue',
    },
    writeApplication: {
      title: 'Apply for a care level, ideally by {{date}}',
      action: 'Apply now',
    },
    finishApplication: {
      title: 'You have started your application. Send it soon.',
      action: 'Finish the application',
    },
    sendApplication: {
      title: 'Send the application: it should arrive by {{date}}',
      action: 'Open the application',
    },
    sendApplicationNow: {
      title: 'Send the application: each day can cost money',
      action: 'Open the application',
    },
    notApplied: {
      title: 'No care level has been applied for yet',
      action: 'Open the timeline',
    },
    recordNotice: {
      title: 'Record the notice. It starts a deadline.',
      title_member: 'The notice is not recorded yet',
      action: 'Open the timeline',
    },
    recordLevel: {
      title: 'The granted care level is not in the profile yet',
      action: 'Open the timeline',
    },
    askAfterSuspension: {
      title: 'Still no notice? Ask the fund now.',
      title_member: 'There is no notice yet',
      action: 'Write the letter',
    },
    levelEnded: {
      title: 'The care level expired on {{date}}. Is help still needed?',
      action: 'See what you can do',
    },
    recordApplication: {
      title: 'When did you apply? We will work out the deadlines.',
      action: 'Enter the date',
    },
    awaitVisit: {
      title: 'The application is under way. The assessment comes next.',
      action: 'Open the timeline',
    },
    overdueAssessment: {
      title: 'Still no date for the assessment? Follow it up.',
      title_member: 'There is no date for the assessment yet',
      action: 'Open the timeline',
    },
    prepareVisit: {
      title: 'The assessment visit is on {{date}}',
      action: 'Prepare for the visit',
    },
    awaitNotice: {
      title: 'Has the notice arrived? It starts a deadline.',
      action: 'Open the timeline',
    },
    overdueDecision: {
      title: 'The care fund should have decided by now',
      action: 'See what you can do',
    },
    compareReport: {
      title: 'Check the notice: {{remaining}} to object',
      title_member: 'The notice has come. {{remaining}} to object',
      action: 'Compare the report',
    },
    decideOnObjection: {
      title: 'Is the notice right? {{remaining}} to object',
      action: 'Decide now',
    },
    sendObjection: {
      title: 'Send the objection: it must arrive by {{date}}',
      action: 'Open the objection',
    },
    checkPrivateDecision: {
      title: 'Is the insurer’s decision right?',
      action: 'Check the decision',
    },
    objectionMissed: {
      title: 'The time to object has passed. You still have options.',
      action: 'See the options',
    },
    giveReasons: {
      title: 'The objection is on its way. Now give your reasons.',
      action: 'Give your reasons',
    },
    awaitAnswer: {
      title: 'You have given your reasons. It is the fund’s turn now.',
      action: 'Open the timeline',
    },
    objectionUpheld: {
      title: 'Your objection succeeded. Are you happy with the new level?',
      title_member: 'The objection succeeded',
      action: 'Open the timeline',
    },
    courtAction: {
      title: 'Check the answer: {{remaining}} to go to court',
      title_member: 'The answer has come. {{remaining}} to go to court',
      action: 'See the options',
    },
    levelEnd: {
      title: 'The care level is limited until {{date}}',
      action: 'See what you can do',
    },
    adviceVisit: {
      title: 'The advice visit is due by {{date}}',
      action: 'Learn more',
    },
  },
};
