import type { reminders as de } from '../de/applicationReminders';

export const reminders: typeof de = {
  title: 'Notifications',
  section: 'Reminders',
  privacy:
    'A notification never shows a name or anything about health. Reminders are created on your phone and arrive without internet too.',
  permission: {
    undetermined: {
      title: 'Shall we remind you?',
      text: 'We notify you in good time before deadlines and appointments, with no name on the lock screen.',
      action: 'Allow reminders',
    },
    denied: {
      title: 'Notifications are turned off',
      text: 'Your phone does not allow notifications from Nahbei, so we cannot remind you of deadlines.',
      action: 'Open the phone’s settings',
    },
  },
  kinds: {
    deadline: {
      title: 'Deadlines',
      description: '14, 7 and 2 days ahead and on the last day',
      notification: 'A deadline is coming up',
      today: 'Today is the last day. Tap to see more.',
      ahead_one: 'Tomorrow is the last day. Tap to see more.',
      ahead_other: '{{count}} days left. Tap to see more.',
    },
    appointment: {
      title: 'Appointments',
      description: 'For instance before the assessment visit',
      notification: 'An appointment is coming up',
      today: 'It is today.',
      ahead_one: 'It is tomorrow.',
      ahead_other: 'It is in {{count}} days.',
    },
    benefit: {
      title: 'Benefits',
      description: 'Before money lapses and on days that you choose',
      notification: 'Your reminder',
      today: 'Something is noted for today.',
      ahead_one: 'Something is noted for tomorrow.',
      ahead_other: 'Something is due in {{count}} days.',
    },
    task: {
      title: 'Tasks',
      description: 'When a task from the logbook is due',
      notification: 'A task is coming up',
      today: 'It is due today.',
      ahead_one: 'It is due tomorrow.',
      ahead_other: 'It is due in {{count}} days.',
    },
  },
  fundLimit: { title: 'Any news yet?', body: 'If not, you can follow up from tomorrow. Tap to see more.' },
  push: {
    section: 'Updates',
    title: 'Push notifications',
    description: 'When something happens with a booking or in the care circle',
    unavailable: 'This phone cannot receive push notifications at present. Reminders still arrive.',
  },
};
