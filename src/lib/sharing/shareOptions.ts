import { parseDigits } from 'libphonenumber-js';
import { z } from 'zod';

import type { CreateShareRequest } from '@/lib/api/generated';
import { normalizePassphrase } from '@/lib/crypto/passphrase';
import { i18n } from '@/locales';

const MAX_VIEW_LIMIT = 1_000_000;
const GROUPED_DIGITS_PATTERN = /^(\d+|\d{1,3}([,.' ]\d{3})+)$/;

export interface ShareOptions extends Pick<CreateShareRequest, 'expiresInDays' | 'maxViews'> {
  password: string | null;
}

/** Returns NaN unless `text` is a whole number, with or without thousands separators. */
function parseViewCount(text: string): number {
  const digits = text
    .normalize('NFKC')
    .trim()
    // An Arabic or Persian keypad types its own digits.
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit);
  return GROUPED_DIGITS_PATTERN.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

export const shareFormSchema = z
  .object({
    expiresInDays: z.literal([1, 7, 30]).nullable(),
    viewLimit: z.literal([1, 5, 'other']).nullable(),
    otherViewLimit: z.string(),
    password: z.string(),
  })
  .transform(({ expiresInDays, viewLimit, otherViewLimit, password }, context): ShareOptions => {
    const maxViews = viewLimit === 'other' ? parseViewCount(otherViewLimit) : viewLimit;
    if (maxViews !== null && !(maxViews >= 1 && maxViews <= MAX_VIEW_LIMIT)) {
      const message = i18n.t('sharing.create.invalidViewLimit', { max: MAX_VIEW_LIMIT });
      context.addIssue({ code: 'custom', path: ['otherViewLimit'], message });
    }
    if (password !== '' && normalizePassphrase(password) === '') {
      context.addIssue({
        code: 'custom',
        path: ['password'],
        message: i18n.t('sharing.create.blankPassword'),
      });
    }
    return { expiresInDays, maxViews, password: password === '' ? null : password };
  });
