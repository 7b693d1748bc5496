import type { Category } from '@/lib/jobs/categories';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import { backUpMedia } from '@/services/backup/backUpMedia';
import { createMediaScanner } from '@/services/backup/mediaScanner';
import { createCalendarHandler } from '@/services/records/calendarHandler';
import { createContactHandler } from '@/services/records/contactHandler';
import { restoreMedia } from '@/services/restore/restoreMedia';

import type { CategoryHandler } from './categoryHandler';

export function createCategoryHandlers(context: AccountContext): Record<Category, CategoryHandler> {
  const scanMedia = createMediaScanner(context);
  const createMediaHandler = (kind: MediaKind): CategoryHandler => ({
    scan: () => scanMedia(kind),
    backUp: (run) => backUpMedia(context, kind, run),
    restore: (run) => restoreMedia(context, kind, run),
  });
  return {
    photo: createMediaHandler('photo'),
    video: createMediaHandler('video'),
    contact: createContactHandler(context),
    calendarEvent: createCalendarHandler(context),
  };
}
