export const home = {
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    day: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
  nextStep: 'Ihr nächster Schritt',
  tiles: {
    estimate: 'Pflegegrad einschätzen',
    letter: 'Antrag schreiben',
    providers: 'Hilfe finden',
  },
};
