export const activity = {
  title: 'Activity',
  needsAttention: 'Needs attention',
  history: 'History',
  retry: 'Retry',
  skip: 'Skip',
  retryItem: 'Retry {{name}}',
  skipItem: 'Skip {{name}}',
  retryAll: 'Retry all',
  skipAll: 'Skip all',
  skipAllConfirmation: {
    title: 'Skip these items?',
    message:
      'They stay on this phone, without a backup. You can select them again under “Choose what to back up”.',
  },
  skipped: 'Skipped. It stays on this phone, without a backup.',
  empty: 'No activity yet',
  emptyHint: 'Backups, restores and checks show here, with anything that needs your attention.',
  details: {
    title: 'Summary',
    keepOpen: 'Keep Copal open for the fastest result. You can leave this screen.',
    failed: 'Failed',
    skipped: 'Skipped',
    unsupportedFields: 'Not supported by this phone',
    unsupportedFieldsHint: 'These details stay in your backup.',
    queued: 'Yours starts as soon as this one has ended.',
  },
  skipReasons: {
    duplicate: 'Already on this phone',
    missing: 'No longer exists',
    deleted: 'You deleted it from your backup',
  },
} as const;
