export const backup = {
  title: 'Back up',
  iosPhotoLimits:
    'From an iPhone, Copal backs up each photo as you last edited it. Hidden photos, burst shots you didn’t select and the second file of a RAW+JPEG pair are left out.',
  hint: 'Items that are not backed up yet are selected for you. Your choice applies to this backup only.',
  start_one: 'Back up {{count, number}} item',
  start_other: 'Back up {{count, number}} items',
  nothingSelected: 'Nothing selected',
} as const;
