export const common = {
  appName: 'Rondelle',
  and: 'and',
  back: 'Back',
  cancel: 'Cancel',
  cannotUndo: 'This can’t be undone.',
  clearFilters: 'Clear filters',
  clearSearch: 'Clear search',
  close: 'Close',
  decrease: '{{label}}: decrease',
  delete: 'Delete',
  deleteTitle: 'Delete “{{name}}”?',
  discard: 'Discard',
  discardInput: {
    title: 'Discard what you typed?',
    message: 'It hasn’t been applied yet.',
    keepEditing: 'Keep editing',
  },
  dismiss: 'Dismiss',
  done: 'Done',
  guestCount_one: '{{count}} guest',
  guestCount_other: '{{count}} guests',
  guestNoun_one: 'guest',
  guestNoun_other: 'guests',
  guests: 'Guests',
  increase: '{{label}}: increase',
  loading: 'Loading',
  monthNames: 'January February March April May June July August September October November December',
  moreFor: 'More for {{name}}',
  name: 'Name',
  noMatchMessage: 'Try another word or fewer filters.',
  quoted: '“{{name}}”',
  range: 'From {{min}} to {{max}}',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  today: 'Today',
  typeNumberHint: 'Type a number',
  yesterday: 'Yesterday',
} as const;

export const errors = {
  cannotOpen: {
    title: 'Rondelle can’t open your data',
    message: 'Nothing was deleted. Check that your phone has free space, then try again.',
  },
  crash: { title: 'Something went wrong', message: 'Your saved platters and lists are safe.' },
  loadFailed: { title: 'This didn’t load', message: 'Your data is still on this phone.' },
  nameLength: 'Enter a name of 1 to {{max}} characters.',
  newerDatabase: {
    title: 'Update Rondelle to continue',
    message: 'Your data was saved by a newer version and is untouched. Get the update from your phone’s app store.',
  },
  notFound: {
    page: 'Page not found',
    platter: 'Platter not found',
    list: 'List not found',
    fruit: 'Fruit not found',
    message: 'It was deleted, or the link is wrong.',
    goHome: 'Go to My Platters',
  },
  notRemembered: 'Your last change may be lost if the app closes. Is your phone full?',
  saveFailed: 'Couldn’t save. Your changes are still here.',
  wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
  writeFailed: 'That didn’t work, and nothing was changed.',
} as const;

export const tabs = {
  studio: 'Studio',
  fruits: 'Fruits',
  platters: 'My Platters',
  shopping: 'Shopping',
  settings: 'Settings',
} as const;

export const occasions = {
  brunch: 'Brunch',
  picnic: 'Picnic',
  holiday: 'Holiday',
  wedding: 'Wedding',
  other: 'Other',
} as const;

export const regions = {
  'north-america': 'North America',
  europe: 'Europe',
  'australia-nz': 'Australia and New Zealand',
} as const;

export const units = { title: 'Units', metric: 'Metric', imperial: 'Imperial' } as const;

export const unitLabels = {
  each: { name: 'Each', per: 'each', size: 'about {{weight}} each', size_short: '~{{weight}} each' },
  punnet: { name: 'Punnet', per: 'per punnet', size: '{{weight}} punnets', noun_one: 'punnet', noun_other: 'punnets' },
  bunch: { name: 'Bunch', per: 'per bunch', size: '{{weight}} bunches', noun_one: 'bunch', noun_other: 'bunches' },
  bag: { name: 'Bag', per: 'per bag', size: '{{weight}} bags', noun_one: 'bag', noun_other: 'bags' },
  case: { name: 'Case', per: 'per case', size: '{{weight}} cases', noun_one: 'case', noun_other: 'cases' },
} as const;
