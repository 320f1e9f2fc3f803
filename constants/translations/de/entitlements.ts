export const entitlements = {
  segments: { benefits: 'Leistungen', careLevel: 'Pflegegrad', letters: 'Briefe' },
  glossary: 'Begriffe erklärt',
};
