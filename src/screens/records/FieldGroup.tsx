import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Row, showErrorToast, showToast, type IconName } from '@/components';
import { useCopyText } from '@/state/records';

export interface Field {
  value: string | undefined;
  label?: string;
  icon?: IconName;
}

/** React Native's value for text of any length. */
const UNLIMITED_LINE_COUNT = 0;

/** The fields that have a value, each copied by a tap. Renders nothing when there are none. */
export function FieldGroup({ title, fields }: { title?: string; fields: Field[] }): ReactElement | null {
  const { t } = useTranslation();
  const { mutate: copyText } = useCopyText();
  const rows = fields.flatMap(({ value, label, icon }, index) =>
    value ? (
      <Row
        key={index}
        title={value}
        subtitle={label}
        icon={icon}
        titleLineCount={UNLIMITED_LINE_COUNT}
        onPress={() =>
          copyText(value, { onSuccess: () => showToast(t('records.copied')), onError: showErrorToast })
        }
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 ? <Group title={title}>{rows}</Group> : null;
}
