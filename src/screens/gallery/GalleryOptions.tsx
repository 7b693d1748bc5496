import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ChoiceSheet, IconButton } from '@/components';
import { COLUMN_COUNTS, type ColumnCount } from '@/lib/gallery/tileScope';

interface GalleryOptionsProps {
  columnCount: ColumnCount;
  onColumnCountChange: (columnCount: ColumnCount) => void;
}

export function GalleryOptions({ columnCount, onColumnCountChange }: GalleryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'options' | 'tileSize' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('gallery.options')}
        onPress={() => setOpenSheet('options')}
      />
      <ActionSheet
        isVisible={openSheet === 'options'}
        onClose={closeSheet}
        title={t('gallery.title')}
        actions={[
          { icon: 'grid-outline', label: t('gallery.tileSize'), onPress: () => setOpenSheet('tileSize') },
          {
            icon: 'trash-outline',
            label: t('gallery.recentlyDeleted'),
            onPress: () => navigation.navigate('Trash', { category: 'media' }),
          },
        ]}
      />
      <ChoiceSheet
        isVisible={openSheet === 'tileSize'}
        onClose={closeSheet}
        title={t('gallery.tileSize')}
        footer={t('gallery.tileSizeHint')}
        options={COLUMN_COUNTS.map((value) => ({ value, label: t(`gallery.tileSizes.columns${value}`) }))}
        value={columnCount}
        onChange={onColumnCountChange}
      />
    </>
  );
}
