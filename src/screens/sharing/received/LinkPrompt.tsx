import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, TextField } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { describeLinkPrompt } from '@/lib/sharing/describeShare';
import type { PromptState } from '@/services/sharing/linkVisit';

interface LinkPromptProps extends PromptState {
  onOpen: (password: string | null) => void;
}

export function LinkPrompt({ info, isOpening, error, onOpen }: LinkPromptProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const errorMessage = error === undefined ? undefined : getErrorMessage(error);
  const isPasswordMissing = info.hasPassword && password.trim() === '';

  function openLink(): void {
    if (!isPasswordMissing) onOpen(info.hasPassword ? password : null);
  }

  return (
    <>
      <EmptyState icon={info.hasPassword ? 'lock-closed' : 'eye'} {...describeLinkPrompt(info)} />
      {info.hasPassword ? (
        <TextField
          label={t('sharing.link.passwordLabel')}
          value={password}
          onChangeText={setPassword}
          error={errorMessage}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={openLink}
          isPassword
        />
      ) : (
        errorMessage && <Notice tone="danger" message={errorMessage} />
      )}
      <Button
        label={t('sharing.link.open')}
        onPress={openLink}
        isLoading={isOpening}
        isDisabled={isPasswordMissing}
      />
    </>
  );
}
