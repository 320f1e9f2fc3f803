import type { circle as de } from '../de/circle';

export const circle: typeof de = {
  title: 'Care circle',
  invite: 'Invite',
  full: 'With {{limit}} people and invites, the circle is full. Remove someone or withdraw an invite.',
  archived: '{{ownerName}} has archived this profile. It is paused until it is restored.',
  allArchived: 'Only the person who manages a profile can restore it. You can also create your own.',
  historyNote: '{{ownerName}} can see on which days you open the profile.',
  hero: {
    title: 'Together for {{name}}',
    title_self: 'Together for you',
    text: '{{memberCount}} people stay up to date.',
    aloneTitle: 'It’s easier together',
    aloneText: 'Invite relatives or a professional caregiver. You then share the logbook and tasks.',
  },
  roles: {
    owner: 'Manages the profile',
    editor: 'Reads and writes in the logbook',
    viewer: 'Reads the logbook',
  },
  roleChoices: {
    label: 'What can this person do?',
    viewer: 'Read only',
    viewerDescription: 'Stays up to date but cannot change anything',
    editor: 'Read and write',
    editorDescription: 'Writes their own entries and takes on tasks',
  },
  members: { title: 'Members', ownName: '{{name}} (you)', new: 'Just joined' },
  member: {
    since: 'Joined on {{date}}',
    viewerToast: '{{name}} can now only read.',
    editorToast: '{{name}} can now write too.',
    remove: 'Remove from the circle',
    removeTitle: 'Remove {{name}}?',
    removeText:
      '{{name}} loses access at once. The copy on their phone is erased when it next connects. Shared entries stay in the logbook.',
    removeConfirm: 'Remove',
    removedToast: '{{name}} no longer has access.',
  },
  membership: {
    title: 'Your role',
    viewer: 'You have read-only access. To add entries, ask {{ownerName}}.',
    editor: 'You can read, write your own entries and take on tasks.',
    leave: 'Leave the care circle',
    leaveTitle: 'Leave the care circle?',
    leaveText:
      'You will no longer see anything about {{name}}. Your shared entries stay in the logbook. To return, you need a new invite from {{ownerName}}.',
    leaveConfirm: 'Leave',
    endedToast: 'You are no longer in the care circle for {{name}}.',
  },
  visibility: {
    title: 'Who sees what?',
    shared: 'Everyone in the circle',
    sharedText:
      'Profile, entitlements, the status of the application, and the logbook including health measurements',
    owner: 'Only {{name}}',
    you: 'you',
    ownerText: 'Estimates, letters, insurance number, expenses and bookings',
    author: 'Only the author',
    authorText: 'Private logbook entries',
  },
  form: {
    title: 'Invite by e-mail',
    send: 'Send invite',
    note: 'The invite is valid for 14 days, and only for this address. It gives your name, but not who is in care.',
    sentToast: 'The invite is on its way.',
  },
  link: {
    title: 'Invite link',
    create: 'Invite with a link',
    text: 'Send the link in a message, or read this code out over the phone.',
    note: 'Whoever accepts the link first can read the logbook, so send it to one person only. We tell you who joins.',
    share: 'Share link',
    message: 'Here is my invite to our care circle in the Nahbei app: {{url}}',
  },
  invites: {
    title: 'Pending invites',
    validUntil: 'Valid until {{date}}',
    expired: 'Expired',
    emailRenew: 'Send again',
    emailRenewText:
      'Nothing arrived? A new e-mail is valid for another 14 days. The old one then stops working.',
    linkRenew: 'Create a new link',
    linkRenewText:
      'For your safety, we show a link only once. A new one is valid for another 14 days. The old one then stops working.',
    revoke: 'Withdraw',
    revokeTitle: 'Withdraw the invite?',
    revokeText: 'Its link and code then stop working. You can invite again at any time.',
    revokedToast: 'The invite is no longer valid.',
  },
  code: {
    open: 'I have an invite',
    openDescription: 'Enter the code',
    label: 'Invite code',
    hint: '16 letters and digits. You can also paste the whole link.',
    submit: 'View invite',
  },
  received: {
    title: '{{ownerName}} invites you to a care circle',
    text: 'You will see who it is for once you accept.',
    address: 'For the account with the address {{maskedEmail}}',
    singleUse: 'For one person',
    leaveNote: 'You can leave the circle at any time.',
    accept: 'Accept invite',
    postpone: 'Not now',
    signIn: 'I already have an account',
    verify: 'Enter the code',
    dismiss: 'Got it',
    acceptedToast: 'Welcome to the care circle for {{name}}.',
  },
  refusals: {
    invite_expired: {
      title: 'Invite expired',
      text: 'An invite is valid for 14 days. Ask the person who invited you for a new one.',
    },
    invite_used: {
      title: 'Invite already accepted',
      text: 'Was that you? Then the profile is in your account. Otherwise ask for a new invite.',
    },
    invite_revoked: {
      title: 'This invite is no longer valid',
      text: 'It was withdrawn or replaced by a new one. Please open the latest message.',
    },
    invite_not_found: {
      title: 'Invite not found',
      text: 'The link may be incomplete. Please open it again from the message.',
    },
    invite_email_mismatch: {
      title: 'This invite is for another address',
      text: 'It went to {{maskedEmail}}, and your account uses {{email}}. Sign in with the other address, or ask for a new invite.',
    },
    invite_email_unverified: {
      title: 'Please confirm your address first',
      text: 'This keeps health data safe from strangers. We have sent the code to {{email}}.',
    },
    already_member: {
      title: 'Already in this circle',
      text: 'You do not need to do anything. The invite stays unused.',
    },
  },
  errors: {
    already_member: 'Already in this circle',
    already_invited:
      'This address is already invited. You can send the invite again under “Pending invites”.',
    circle_full: 'The care circle is full. Remove someone or withdraw an invite.',
    incomplete_invite_code:
      'The code has 16 characters in four groups. Please check whether any are missing.',
    invite_not_found: 'We do not know this code. Please compare it with your invite.',
    invite_expired: 'Invite expired. Please ask for a new one.',
    invite_used: 'This invite has already been accepted.',
    invite_revoked: 'This invite was withdrawn or replaced by a new one.',
  },
};
