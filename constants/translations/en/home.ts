import type { home as de } from '../de/home';

export const home: typeof de = {
  greeting: {
    morning: 'Good morning, {{name}}',
    day: 'Hello, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  nextStep: 'Your next step',
  tiles: {
    estimate: 'Estimate care level',
    letter: 'Write an application',
    providers: 'Find help',
  },
};
