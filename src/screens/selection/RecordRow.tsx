import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, CheckMark, Row, type RowPosition } from '@/components';
import { formatShortDate, joinDetails } from '@/lib/format';

import type { SelectableRowProps } from './MediaTile';
import { setDraftItems } from './selectionDraft';

interface RecordRowProps extends SelectableRowProps {
  position: RowPosition;
  nowMs: number;
}

export const RecordRow = memo(function RecordRow({
  category,
  row,
  isSelected,
  position,
  nowMs,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const date = category === 'calendarEvent' && row.dateMs !== null && formatShortDate(row.dateMs, nowMs);
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      position={position}
      leading={<CheckMark state={isSelected} />}
      title={row.name || t('selection.unnamed')}
      titleLineCount={1}
      subtitle={joinDetails(date, row.detail)}
      trailing={
        row.status && (
          <Badge
            label={t(`selection.status.${row.status}`)}
            tone={row.isSelectedByDefault ? 'accent' : 'neutral'}
          />
        )
      }
      onPress={() => setDraftItems(category, [row.id], !isSelected)}
    />
  );
});
