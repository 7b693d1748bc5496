export const restore = {
  title: 'Restore',
  from: 'From',
  what: 'What',
  allDevices: 'All devices',
  allDevicesDetail: 'Everything in your account, each item once',
  unnamedDevice: 'Another device',
  thisDevice: 'This device',
  unlinked: 'Unlinked',
  lastBackup: 'last backup {{date}}',
  hint: 'Nothing on this phone is replaced or removed.',
  rejected_one:
    '{{count, number}} item in your backup can’t be restored. It is damaged, was altered, or needs a newer version of Copal.',
  rejected_other:
    '{{count, number}} items in your backup can’t be restored. They are damaged, were altered, or need a newer version of Copal.',
  start_one: 'Restore {{count, number}} item',
  start_other: 'Restore {{count, number}} items',
  nothingSelected: 'Nothing selected',
  empty: 'Nothing to restore yet',
  emptyHint: 'Back up this phone or another one first. Its backup then shows here.',
  confirmation: {
    title_one: 'Restore {{count, number}} item?',
    title_other: 'Restore {{count, number}} items?',
    message: 'Contacts will be merged, duplicates skipped.',
    space: 'Needs {{required}} of the {{free}} free.',
    limitedContacts: 'Copal can see only some of your contacts, so it may add duplicates of the others.',
    confirm: 'Restore',
    notEnoughSpace: 'Not enough space.',
    notEnoughSpaceDetail:
      'This needs {{required}}, and the phone has {{free}} free. Choose fewer items or make room.',
  },
} as const;
