import type { settings as de } from '../de/settings';

export const settings: typeof de = {
  title: 'Settings',
  editName: 'Change name',
  notificationsDescription: 'Reminders of deadlines and appointments',
  app: 'Account and app',
  privacy: 'Your data',
  privacyDescription: 'Access, password, export, deletion',
  language: 'Language',
  languageNote: 'Letters to the care fund are always in German.',
  about: 'Help and legal',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutText:
    'Your data will be erased from this phone, and it will no longer remind you of deadlines. Everything stays in your account.',
  signOutUnsentText:
    'This phone holds drafts or entries that have not been sent. They will be lost when you sign out.',
  signOutUnverifiedText:
    'Your e-mail address {{email}} is not confirmed yet. If it has a typo and you forget your password, you cannot get back into your account.',
  signOutAnyway: 'Sign out anyway',
};
