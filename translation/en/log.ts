export const log = {
  title: 'Fire log',
  empty: 'Save a fire after analysis to see it here.',
  unreadableOne:
    'One saved record is damaged and cannot be shown. The rest of your log is whole.',
  unreadableMany:
    '{{number}} saved records are damaged and cannot be shown. The rest of your log is whole.',
  search: 'Search titles, notes and places',
  filterBy: {setup: 'Filter by setup', method: 'Filter by method'},
  all: {setup: 'All setups', method: 'All methods'},
  sortBy: 'Sort by',
  order: {newest: 'Newest', rating: 'Rating'},
  noMatch: 'No fires match.',
  showAll: 'Clear search and filters',
  select: 'Select',
  selected: '{{number}} of 2 selected',
  compareWith: 'Compare with…',
  pickOther: 'Pick a fire to put beside “{{title}}”.',
  nothingToCompare: 'Save a second fire to compare it with this one.',
};
