export const settings = {
  app: 'App',
  appearance: 'Appearance',
  appearances: { system: 'Match my phone', light: 'Light', dark: 'Dark' },
  defaultGuests: 'Default guests',
  newPlatters: 'New platters',
  refresh: {
    action: 'Refresh season data',
    builtIn: 'Using built-in season data',
    earlierUpdates: 'With updates from {{time}}',
    lastRefreshed: 'Last refreshed {{time}}',
    never: 'Never refreshed',
    onLaunch: 'Refresh on launch',
    outcomes: {
      offline: 'You were offline at the last try',
      failed: 'The last try didn’t go through',
      notConfigured: 'This version has no online updates',
    },
    running: 'Refreshing…',
    upToDate: 'Using refreshed season data',
  },
  region: 'Region',
  regionDetails: 'Sets the seasons and the usual pack sizes.',
  seasons: 'Seasons',
} as const;

export const data = {
  title: 'Your data',
  summary: 'Stays on this phone',
  explanation:
    'Rondelle has no account and uploads nothing. Export a backup now and then, and before you change phones.',
  backup: 'Backup',
  export: 'Export a backup',
  exportDetails: 'Platters, lists, shop sizes and settings in one file',
  exportFailed: 'Couldn’t export the backup.',
  exportTooLarge: 'A backup holds up to {{maxSizeMb}} MB. Delete some old platters or lists first.',
  fileName: 'backup {{date}}',
  restore: 'Restore from a backup',
  restoreDetails: 'Adds to what you have and deletes nothing',
  confirmRestore: {
    title: 'Restore this backup?',
    message:
      'It is from {{time}} and holds {{contents}}. Nothing on this phone is deleted, and anything newer stays as it is.',
    action: 'Restore',
  },
  restoring: { title: 'Restoring…', message: 'Keep Rondelle open until this finishes.' },
  restored: 'Restored {{contents}}',
  nothingNewer: 'Restored. Your platters and lists were already up to date.',
  restoreFailed: 'Couldn’t restore the backup. Nothing was changed.',
  cannotRestore: 'Can’t restore this file',
  chooseAnother: 'Choose another file',
  nothingChanged: 'Nothing was changed.',
  problems: {
    tooLarge: 'It is larger than {{maxSizeMb}} MB, the most that a backup holds.',
    unreadable: 'The file couldn’t be opened as text.',
    damaged: 'It is cut short or damaged, or it isn’t a JSON file.',
    wrongEncoding: 'It isn’t UTF-8 text. If you edited the backup, save it again as UTF-8.',
    notBackup: 'It isn’t a Rondelle backup.',
    newerVersion: 'It was made by a newer version of Rondelle. Update the app first.',
    invalidRecord: 'Something is missing, repeated or wrong in {{location}}.',
    invalidField: '“{{fieldName}}” is missing, repeated or wrong in {{location}}.',
  },
  recordInSection: 'number {{recordNumber}} of {{sectionName}}',
  sections: {
    exportedAt: 'its export date',
    settings: 'its settings',
    shopUnits: 'its shop sizes',
    platters: 'its platters',
    shoppingLists: 'its shopping lists',
  },
  erase: 'Erase all data',
  eraseDetails: 'Start over as if newly installed',
  confirmErase: {
    title: 'Erase all data?',
    message:
      'Every platter, shopping list, shop size and setting on this phone is deleted. Only a backup can bring them back.',
    action: 'Erase everything',
  },
  erased: 'All data was erased',
} as const;

export const about = {
  title: 'About',
  summary: 'Version, privacy and credits',
  version: 'Version {{version}}',
  privacyTitle: 'Privacy promise',
  privacy:
    'No account, no analytics, no uploads. Your platters and lists stay on this phone. Rondelle goes online only to refresh season data, only when you ask for that, and sends nothing about you.',
  creditsTitle: 'Data credits',
  credits: {
    yields: {
      title: 'Yields and fruit weights',
      text: 'USDA National Nutrient Database for Standard Reference, release 28.',
    },
    weights: {
      title: 'European fruit weights',
      text: 'Matvaretabellen 2026. Norwegian Food Safety Authority. www.matvaretabellen.no, CC BY 4.0. The values were changed: converted and rounded.',
    },
    seasons: {
      title: 'Seasons',
      text: 'ADEME, EUFIC, Seasonal Food Guide, Sunset, Fruitnet, FreshPlaza, vpfruit.com.au, and the open projects JoshuaCMorgan/MERN-In-Season-Web-App, oneill9/trmnl-in-season, Diablopop/in-season and bastigw/seasonal-food.',
    },
    estimates: {
      title: 'Estimates',
      text: 'Portions, tray sizes, pairings, tips and some sizes, seasons and prep times are estimated by an AI model. Use them as a guide.',
    },
  },
} as const;
