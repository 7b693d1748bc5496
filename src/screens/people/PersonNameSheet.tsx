import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PromptSheet } from '@/components';
import type { Person } from '@/database/faces/personQueries';
import { MAX_PERSON_NAME_LENGTH, normalizePersonName } from '@/lib/faces/personName';
import { getSearchKey } from '@/lib/search/searchKey';
import { usePeople, usePersonEdits } from '@/state/people';

import { MergeSheet } from './MergeSheet';

interface PersonNameSheetProps {
  person: Person;
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for the name, and offers a merge if someone else already has it. */
export function PersonNameSheet({ person, isVisible, onClose }: PersonNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { rename } = usePersonEdits();
  const people = usePeople().data ?? [];
  const [namesake, setNamesake] = useState<Person | null>(null);
  const maxLength = MAX_PERSON_NAME_LENGTH;

  async function saveName(name: string): Promise<void> {
    await rename(person.id, name);
    const nameKey = getSearchKey(normalizePersonName(name) ?? '');
    const others = people.filter(({ id, isHidden }) => id !== person.id && !isHidden);
    setNamesake(others.find(({ label }) => label !== null && getSearchKey(label) === nameKey) ?? null);
  }

  return (
    <>
      <PromptSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t(person.label ? 'people.name.rename' : 'people.name.title')}
        confirmLabel={t('people.name.save')}
        initialValue={person.label ?? ''}
        schema={z.string().trim().max(maxLength, t('people.name.tooLong', { maxLength }))}
        field={{ label: t('people.name.label'), autoCapitalize: 'words', autoCorrect: false }}
        onSubmit={saveName}
      />
      <MergeSheet source={person} target={namesake} onClose={() => setNamesake(null)} />
    </>
  );
}
