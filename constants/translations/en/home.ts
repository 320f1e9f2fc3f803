import type { home as de } from '../de/home';

export const home: typeof de = {
  greeting: 'Hello, {{name}}',
  nextStep: 'Your next step',
  memberNextStep: 'Coming up',
  tiles: {
    estimate: 'Estimate\ncare level',
    letter: 'Write an\napplication',
    logbook: 'Read the\nlogbook',
    benefits: 'See the\nbenefits',
    providers: 'Find\nhelp',
  },
};
