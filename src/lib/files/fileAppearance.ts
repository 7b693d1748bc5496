import { palette } from '@/theme';

import type { FileCategory } from './fileTypes';

/** `icon` is an Ionicons name. */
export const FILE_APPEARANCE = {
  folder: { icon: 'folder', fill: palette.amber },
  image: { icon: 'image', fill: palette.indigo },
  video: { icon: 'videocam', fill: palette.orange },
  audio: { icon: 'musical-notes', fill: palette.teal },
  pdf: { icon: 'document-text', fill: palette.orange },
  document: { icon: 'document-text', fill: palette.indigo },
  spreadsheet: { icon: 'grid', fill: palette.teal },
  presentation: { icon: 'easel', fill: palette.orange },
  archive: { icon: 'archive', fill: palette.stone },
  text: { icon: 'document', fill: palette.stone },
  other: { icon: 'document-attach', fill: palette.stone },
} as const satisfies Record<FileCategory | 'folder', { icon: string; fill: string }>;
