/** The colours of all illustrations. They are the same in the light and the dark theme. */
export const palette = {
  sky: '#1B5E4A',
  farHill: '#247A5B',
  nearHill: '#2D9D6E',
  leaves: '#3BB281',
  trunk: '#9FD6C9',
  sun: '#F0B45A',
  ivory: '#FFFDF9',
  skin: '#F2C9A5',
  brownHair: '#5A3B2A',
  greyHair: '#E8E4DC',
};
