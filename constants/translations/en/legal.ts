import type { legal as de } from '../de/legal';

export const legal: typeof de = {
  titles: { privacy: 'Privacy', imprint: 'Legal notice', accessibility: 'Accessibility' },
  contact: {
    operator: 'Operator',
    email: 'E-mail',
    phone: 'Phone',
    privacy: 'Questions about privacy',
    representedBy: 'Represented by {{name}}',
    authority: 'Supervisory authority',
  },
  privacy: {
    heading: 'Your data belongs to you',
    summary:
      'No ads, no tracking, no selling. We store only what you enter and what runs and protects your account.',
    sections: {
      account: {
        title: 'Your account',
        text: 'We store your name, your e-mail address, your language, a hash of your password, your consents and the devices on which you are signed in.\nThe basis is our contract with you: without this data we cannot offer Nahbei.',
      },
      care: {
        title: 'Care details',
        text: 'We store profiles, applications, letters, expenses, bookings, bookmarks and the logbook to show them to you again and to work out deadlines.',
      },
      encryption: {
        title: 'Encryption',
        text: 'Names, date of birth, free text, mood, measurements, estimates and all details in letters are encrypted in the database. Our server holds the key, so that it can lay out your letters, for instance.\nCare level, points, the ground for a short time limit (such as hospital), postcode, dates, amounts and e-mail addresses are stored there unencrypted.',
      },
      health: {
        title: 'Health data',
        text: 'We store estimates, letters with health details and measurements only with your separate consent.\nIf you withdraw it, we hide this data at once, and you can delete it. An estimate without an account stays on your phone.',
      },
      recipients: {
        title: 'Who sees what',
        text: 'People you invite to the care circle see the profile, the entitlements, the status of the application and the logbook without private entries. Whoever manages a profile sees the days on which members and providers opened it.\nA provider sees only your request to them. If you pay in the app, a payment service handles that.\nE-mails and notifications pass through delivery services and mention neither the person in care nor health data.\nWe send nothing to the care fund: you post the letters yourself.',
      },
      device: {
        title: 'On your phone',
        text: 'Saved content and drafts are encrypted, and erased when you sign out.\nYour location stays on the phone. The map loads only when you open it, and comes from Apple or Google.\nCrash reports go to Sentry only if you switch them on, and contain nothing you have written.',
      },
      retention: {
        title: 'How long we keep data',
        text: 'Until you delete an entry, a profile or your account; the access history for twelve months.\nA deleted account is blocked at once and removed within 30 days. A note of the deletion remains, without your name.\nWe must keep payment records for eight years, with no link to your account.',
      },
      rights: {
        title: 'Your rights',
        text: 'You have the right of access, rectification, erasure, restriction, portability and objection.\nYou can export and delete your data yourself under “Your data”. You can also complain to a data protection authority.',
      },
    },
  },
  imprint: {
    heading: 'Who is behind Nahbei',
    summary: 'Nahbei is a non-profit service for family caregivers.',
    sections: {
      advice: {
        title: 'No legal advice',
        text: 'Nahbei gives general information and fills templates with your details. It does not replace legal or medical advice. The care fund decides on the care level and benefits.',
      },
      credits: {
        title: 'Sources',
        text: 'Postcodes: © OpenStreetMap contributors and GeoNames (CC BY 4.0). Typeface: Figtree (SIL Open Font License). Icons: Material Design Icons (Apache 2.0).',
      },
    },
  },
  accessibility: {
    heading: 'Nahbei should work well for everyone',
    summary: 'We follow the WCAG 2.2 guidelines, level AA.',
    sections: {
      features: {
        title: 'What Nahbei offers',
        text: 'Text grows with your phone’s setting up to twice its size, and somewhat less in headings and bars. All buttons are large and labelled for screen readers. Nahbei follows dark mode and the setting for reduced motion.',
      },
      limits: {
        title: 'Known limits',
        text: 'There has been no independent audit.\nPDF letters are not tagged for screen readers; their text is in the preview. The map shows the same providers as the list. There are no texts in Easy Read or sign language.',
      },
      feedback: {
        title: 'Report a barrier',
        text: 'Is there something you cannot read or operate? Write to us or give us a call.',
      },
    },
  },
};
