export const settings = {
  title: 'Settings',
  units: 'Units',
  unitNames: {metric: 'Metric (°C, cm)', imperial: 'Imperial (°F, in)'},
  location: 'Save location by default',
  locationDetail:
    'A new log entry reads where you are when you tap Save. You can leave it out each time.',
  version: 'Ingle {{version}}',
  licenses: 'Licenses',
  licensesDetail: 'Font and icon licenses',
  works: {
    lucide: 'Lucide icons',
    fraunces: 'Fraunces typeface',
    inter: 'Inter typeface',
  },
  deleteAll: 'Delete all data',
  deleteAllDetail: 'Your log, drafts, photos and settings',
  deleteWarning:
    'This removes every log entry, analysis, draft, photo and setting from Ingle. There is no backup, so it cannot be undone.',
  deleteWord: 'DELETE',
  typeToConfirm: 'Type {{word}} to confirm',
  deleteEverything: 'Delete everything',
  deleted: 'All data deleted',
  deleteFailed: 'Some of your data could not be deleted. Try again.',
};
