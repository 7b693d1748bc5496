import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PromptSheet } from '@/components';
import { findNameProblem, MAX_NAME_LENGTH } from '@/lib/files/fileNames';

interface NameSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  confirmLabel: string;
  initialValue?: string;
  onSubmit: (name: string) => Promise<unknown>;
}

export function NameSheet(props: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = z.string().superRefine((name, context) => {
    const problem = findNameProblem(name);
    if (problem) context.addIssue(t(`files.name.${problem}`, { maxLength: MAX_NAME_LENGTH }));
  });
  return (
    <PromptSheet {...props} schema={schema} field={{ label: t('files.name.label'), autoCorrect: false }} />
  );
}
