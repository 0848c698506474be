export const checks = {
  link: 'Check the fire without a photo',
  notAnAnalysis:
    'General advice, not an analysis. Ingle has not seen your fire.',
};
