import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Row, Screen, Sheet, SheetHeader, Text } from '@/components';
import { createSectionEntries, SectionedList } from '@/screens/shared/SectionedList';

import LICENSES from './licenses.json';

type License = (typeof LICENSES)[number];

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<License | null>(null);
  const closeSheet = (): void => setSelected(null);
  const entries = createSectionEntries({
    title: t('settings.licenses.section'),
    items: LICENSES,
    getKey: (item) => item.name,
    renderRow: (item, position) => (
      <Row
        title={item.name}
        subtitle={item.license}
        position={position}
        hasChevron
        onPress={() => setSelected(item)}
      />
    ),
  });

  return (
    <Screen header={<BackHeader title={t('settings.licenses.title')} />}>
      <SectionedList entries={entries} />
      <Sheet isVisible={selected !== null} onClose={closeSheet} label={selected?.name ?? ''}>
        {selected && (
          <>
            <SheetHeader title={selected.name} subtitle={selected.license} onClose={closeSheet} />
            <Text variant="caption" color="textSecondary" selectable>
              {selected.text ?? t('settings.licenses.withoutText', { license: selected.license })}
            </Text>
          </>
        )}
      </Sheet>
    </Screen>
  );
}
