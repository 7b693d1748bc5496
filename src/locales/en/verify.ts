export const verify = {
  title: 'Verify backup',
  status: {
    never: 'Not checked yet',
    neverDetail: 'Find out that your backup works before you need it.',
    passed: { quick: 'Quick check passed', full: 'Full check passed' },
    damaged_one: '{{count, number}} item is damaged',
    damaged_other: '{{count, number}} items are damaged',
    repaired: 'Damaged items resolved',
    repairedDetail: 'Check again to confirm.',
    failed: 'The check didn’t finish',
  },
  repairable_one: '{{count, number}} damaged item is still on this phone. A backup uploads it again.',
  repairable_other: '{{count, number}} damaged items are still on this phone. A backup uploads them again.',
  unrepairable_one:
    '{{count, number}} damaged item is not on this phone. Back up a device that still has it.',
  unrepairable_other:
    '{{count, number}} damaged items are not on this phone. Back up a device that still has them.',
  notBackedUp_one: '{{count, number}} item on this phone is not backed up.',
  notBackedUp_other: '{{count, number}} items on this phone are not backed up.',
  showDetails: 'See details',
  showDamagedItems: 'See damaged items',
  depthTitle: 'How thorough',
  depths: {
    quick: {
      title: 'Quick check',
      description:
        'Compares this phone with your account, and has the server confirm that it holds everything.',
      start: 'Run quick check',
    },
    full: {
      title: 'Full check',
      description: 'Downloads and decrypts every item, and compares it byte for byte. Takes longer.',
      start: 'Run full check',
    },
  },
  queued: 'The check starts after the current job.',
  row: { never: 'Not checked', running: 'Checking…', passed: 'Passed {{date}}', problem: 'Needs attention' },
} as const;
