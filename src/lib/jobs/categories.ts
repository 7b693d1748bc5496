/** In the order in which Home and the selection screens list them. */
export const CATEGORIES = ['photo', 'video', 'contact', 'calendarEvent'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MEDIA_CATEGORIES = ['photo', 'video'] as const satisfies Category[];

/** Small records first, so that a long video upload does not delay them. */
export const TRANSFER_ORDER = ['contact', 'calendarEvent', 'photo', 'video'] as const satisfies Category[];

export function isMediaCategory(category: string): category is (typeof MEDIA_CATEGORIES)[number] {
  return category === 'photo' || category === 'video';
}

/** Narrows the kind of a row that is known to be a photo or a video. */
export function toMediaKind(kind: Category | 'file'): (typeof MEDIA_CATEGORIES)[number] {
  return kind === 'video' ? 'video' : 'photo';
}
