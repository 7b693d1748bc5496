import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionFooter } from '@/components';
import { useOperatingSystem } from '@/state/settings';

/** iOS gives a contact's note only to an app with an entitlement, which this build does not declare. */
export function ContactNotesFooter(): ReactElement | null {
  const { t } = useTranslation();
  return useOperatingSystem() === 'ios' ? <SectionFooter text={t('records.notesNotBackedUp')} /> : null;
}
