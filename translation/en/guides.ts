export const guides = {
  title: 'Guides',
  search: 'Search the guides',
  sections: {
    preparation: 'Preparation',
    techniques: 'Techniques',
    safety: 'Safety',
  },
  results: 'Results',
  noMatch: 'No guide matches that. Try one word, such as “damper” or “smoke”.',
  showAll: 'Show all guides',
  related: 'Related guides',
  sources: 'Sources',
};
