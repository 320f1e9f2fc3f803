import type { home as de } from '../de/home';

export const home: typeof de = {
  greeting: 'Hello, {{name}}',
  shortGreeting: 'Hello',
  nextStep: 'Your next step',
  memberNextStep: 'Coming up',
  tiles: {
    estimate: 'Estimate care level',
    letter: 'Write an application',
    logbook: 'Open the logbook',
    benefits: 'See benefits',
    providers: 'Find providers',
  },
};
