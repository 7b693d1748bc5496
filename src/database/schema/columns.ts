import { customType } from 'drizzle-orm/sqlite-core';

/** A BLOB column. Drizzle's own `blob` copies each value through Buffer. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
