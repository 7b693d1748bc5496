import type { IconName } from '@/components';
import type { Category } from '@/lib/jobs/categories';

export const CATEGORY_ICONS: Record<Category | 'file', IconName> = {
  photo: 'image',
  video: 'videocam',
  contact: 'person',
  calendarEvent: 'calendar',
  file: 'document',
};
