export const checks = {
  link: 'Check the fire without a photo',
  notAnAnalysis: 'This is not an analysis: Ingle has not seen your fire.',
};
