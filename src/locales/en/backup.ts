export const backup = {
  title: 'Back up',
  hint: 'Items that are not backed up yet are selected for you. Your choice applies to this backup only.',
  start_one: 'Back up {{count, number}} item',
  start_other: 'Back up {{count, number}} items',
  nothingSelected: 'Nothing selected',
} as const;
