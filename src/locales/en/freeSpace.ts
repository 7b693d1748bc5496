export const freeSpace = {
  title: 'Free up space',
  olderThan: 'Older than',
  ages: { days0: 'Any age', days30: '1 month', days180: '6 months', days365: '1 year' },
  total: '{{size}} can be freed',
  totalDetail_one: '{{count, number}} item passed the full check. It stays in your Gallery.',
  totalDetail_other: '{{count, number}} items passed the full check. They stay in your Gallery.',
  unverified_one: '{{count, number}} item must pass a full check before it can leave this phone.',
  unverified_other: '{{count, number}} items must pass a full check before they can leave this phone.',
  unverifiedTitle: 'Check your backup first',
  runFullCheck: 'Run full check',
  partial_one:
    '{{count, number}} item stays, because the backup may not hold all of it, such as a RAW file or the original under an edit. On iPhone, only unedited Live Photos and screenshots can be removed.',
  partial_other:
    '{{count, number}} items stay, because the backup may not hold all of them, such as a RAW file or the original under an edit. On iPhone, only unedited Live Photos and screenshots can be removed.',
  listTitle: 'Selected items leave this phone',
  empty: 'Nothing to remove',
  emptyHint: 'Photos and videos of this age show here once they are backed up and have passed a full check.',
  remove_one: 'Remove {{count, number}} item',
  remove_other: 'Remove {{count, number}} items',
  nothingSelected: 'Nothing selected',
  checking: 'Comparing {{checked, number}} of {{total, number}}',
  downloaded: '{{size}} downloaded',
  removed_one:
    'Removed {{count, number}} item ({{size}}). If your photo app has a trash, the space returns when it is emptied.',
  removed_other:
    'Removed {{count, number}} items ({{size}}). If your photo app has a trash, the space returns when it is emptied.',
  kept_one:
    '{{count, number}} item stayed on this phone, because it no longer matches its backup. Back up now to store it again.',
  kept_other:
    '{{count, number}} items stayed on this phone, because they no longer match their backup. Back up now to store them again.',
} as const;
