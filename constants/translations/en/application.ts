import { deadlines } from './applicationDeadlines';
import { errors } from './applicationErrors';
import { form } from './applicationForm';
import { nextSteps } from './applicationNextSteps';
import { reminders } from './applicationReminders';
import { stages } from './applicationStages';
import type { application as de } from '../de/application';

export const application: typeof de = {
  remainingDays_one: '1 day left',
  remainingDays_other: '{{count}} days left',
  lastDay: 'Today is the last day',
  daysAhead_one: 'Tomorrow',
  daysAhead_other: 'In {{count}} days',
  noCareLevel: 'No care level',
  source: '{{legalBasis}} · As of {{date}}',
  disclaimer: 'Nahbei gives general information, not legal advice.',
  readOnly: 'You can read this timeline. Only the person who manages the profile can change it.',
  furtherActions: 'You can also',
  earlierApplications: 'Earlier applications',
  deletedApplication: 'This application no longer exists',
  kinds: {
    initial: 'First application',
    upgrade: 'Request for a higher level',
    reassessment: 'New assessment without an application',
  },
  unassessed: {
    label: 'Not yet assessed',
    title: 'Apply by {{date}}',
    text: 'The fund only pays from the application. If help was needed before this month, the whole month in which it arrives counts. Otherwise every day counts.',
    letterActions: {
      none: 'Write the application',
      draft: 'Finish the application',
      ready: 'Send the application',
    },
    memberTitle: 'The person who manages the profile can apply',
    prepared: 'Application prepared',
    pendingTitle: 'The application has been made',
    pendingText: 'With the date of the application we work out every deadline and tell you what comes next.',
    pendingAction: 'Enter the date',
    runningText:
      'Once the notice arrives you will see all benefits here. They are backdated to the application.',
    howTitle: 'How to get a care level',
    how: {
      apply: {
        title: 'Apply',
        text: 'To the care fund (Pflegekasse), which is part of the health insurer. A short letter is enough; documents can follow.',
      },
      visit: {
        title: 'Assessment visit',
        text: 'An assessor visits and asks about everyday life. We help you prepare.',
      },
      notice: {
        title: 'Notice',
        text: 'The fund tells you the care level. We help you check it.',
      },
    },
    helpTitle: 'What helps right now',
    help: {
      hospital: {
        title: 'The hospital’s social service',
        text: 'Ask for it before discharge. In hospital the assessment can be much faster.',
      },
      leave: {
        title: 'Up to {{dayCount}} working days off',
        text: 'For working relatives in an acute situation, even without a care level. The fund can replace most of the pay.',
      },
      counselling: {
        title: 'Free care counselling',
        text: 'From the fund or a care advice centre (Pflegestützpunkt), at home if you wish.',
      },
    },
  },
  join: {
    title: 'Already further along?',
    application: {
      label: 'We have already applied',
      hint: 'Also by phone or through the hospital',
    },
    notice: {
      label: 'I already have a notice',
      hint: 'We work out how much time you have',
    },
    newTitle: 'Anything new?',
    knownTitle: 'Anything under way?',
    newApplication: {
      label: 'Record a new application',
      hint: 'If you made it without Nahbei',
    },
    newNotice: {
      label: 'Record a new notice',
      hint: 'For instance after a downgrade',
    },
    levelLabel: 'Recorded in the profile',
    highestLevelText: 'This is the highest care level.',
    levelText: 'Has more help become necessary? Then a higher level may be possible.',
  },
  timeline: {
    initial: 'Application made',
    upgrade: 'Higher level requested',
    reassessment: 'Repeat assessment',
    ruleSet: 'The rules of {{year}} apply',
    openRuleSet: 'The day it arrived decides between the rules of {{year}} and {{laterYear}}',
    noDate: 'No date recorded',
    visit: 'Assessment visit',
    notice: 'Notice',
    noticeWithLevel: 'Notice: {{level}}',
    dated: 'dated {{date}}',
    points: '{{points}} points',
    objection: 'Objection made',
    reasons: 'reasons sent on {{date}}',
    answer: 'The care fund’s answer',
    answerWithLevel: 'Answer: {{level}}',
  },
  overdue: 'The fund is late',
  stepNotes: {
    arrivalCheck: 'The objection must arrive by {{objectionDate}}. Ask the fund to confirm that it has.',
    followedUp: 'You last followed up on {{followUpDate}}.',
    pending: 'The notice takes effect on {{startDate}}.',
    canSuspend: 'An objection puts the downgrade on hold. {{previousLevel}} stays until the fund answers.',
    suspended:
      '{{previousLevel}} stays until the fund answers. Ask whether it would reclaim money if it refuses.',
    noObjection:
      'Private insurance normally has no formal objection. If you still disagree, the social court decides.',
    notSuspended:
      'A court action does not put the downgrade on hold. We assume that it applies from its original date. Ask the fund whether it will reclaim money.',
  },
  receiptQuestion: {
    title: 'When did the fund receive the application?',
    text: 'How much it pays depends on that. Until you know, we cautiously assume {{date}}.',
    action: 'Enter the date',
  },
  missedOptions: {
    title: 'What is still possible',
    review: {
      title: 'Ask for a review',
      text: 'If the notice was wrong, the fund pays arrears for up to {{yearCount}} years. Ask it in writing for a review under §\u00a044 SGB\u00a0X.',
    },
    reinstatement: {
      title: 'Missed through no fault of yours?',
      text: 'Object within {{monthCount}} month of being able to again. Give the reason and ask for reinstatement (Wiedereinsetzung).',
    },
    notice: {
      title: 'Did the letter come late, or not explain how to object?',
      text: 'Then the period is longer. Add this to the notice above.',
    },
    application: {
      title: 'Apply again',
      text: 'You can do so at any time. The assessment then follows today’s rules.',
    },
  },
  insurance: {
    private: {
      title: 'Privately insured',
      text: 'You apply to your private care insurer. The assessment uses the same standard.',
    },
    beihilfe: {
      title: 'Remember the Beihilfe',
      text: 'The insurer pays only its share. Claim the rest from the Beihilfe office and enclose the decision. We do not calculate its deadlines; ask there.',
    },
  },
  actions: {
    recordVisit: {
      label: 'Enter the appointment',
      hint: 'We will remind you of it',
    },
    changeVisit: {
      label: 'Change the appointment',
      hint: 'If it has been moved',
    },
    prepareVisit: {
      label: 'Prepare for the visit',
      hint: 'A checklist and a sheet for the assessment',
    },
    recordNotice: {
      label: 'Record the notice',
      hint: 'Once the fund’s letter has arrived',
    },
    extendLevel: {
      label: 'It was extended',
      hint: 'Enter the new date',
    },
    remindFund: {
      label: 'Follow up with the fund',
      hint: 'A letter for when it drags on or is urgent',
    },
    compareReport: {
      label: 'Compare the report',
      hint: 'See which questions matter',
    },
    requestReport: {
      label: 'Request the report',
      hint: 'If it did not come with the notice',
    },
    writeObjection: {
      label: 'Write the objection',
      hint: 'The reasons can follow later',
    },
    recordObjection: {
      label: 'I have already objected',
      hint: 'Enter the date',
    },
    writeReasons: {
      label: 'Write the reasons yourself',
      hint: 'Without the comparison, in your own words',
    },
    recordAnswer: {
      label: 'Record the answer',
      hint: 'Once the fund has decided',
    },
    requestUpgrade: {
      label: 'Request a higher level',
      hint: 'If more help has become necessary',
    },
    reapply: {
      label: 'Write a new application',
      hint: 'If more help has become necessary',
    },
    findAdvice: {
      label: 'Find counselling',
      hint: 'Free services that can help',
    },
    showBenefits: {
      label: 'See benefits',
      hint: 'What you are now entitled to',
    },
    accept: {
      label: 'The notice is right',
      hint: 'We will stop reminding you of the deadline',
    },
    reopen: {
      label: 'I disagree after all',
      hint: 'Shows what is still possible',
    },
  },
  accepted: 'Good. We will not remind you of this deadline again.',
  undo: 'Undo',
  levelConfirmation: {
    title: 'Put “{{level}}” in the profile?',
    text: 'Benefits and tips will then follow it. This does not affect your right to object.',
    confirm: 'Yes, update it',
    mismatch: 'The profile still shows a different care level from this notice.',
    mismatchAction: 'Update the profile',
    cancel: 'Don’t change it',
  },
  deadlines,
  errors,
  form,
  nextSteps,
  reminders,
  stages,
};
