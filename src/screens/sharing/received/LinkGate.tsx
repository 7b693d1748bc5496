import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Notice, TextField } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { describeLinkGate } from '@/lib/sharing/describeShare';
import type { GateState } from '@/services/sharing/linkVisit';

interface LinkGateProps extends GateState {
  onOpen: (password: string | null) => void;
}

export function LinkGate({ info, isOpening, error, onOpen }: LinkGateProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const errorMessage = error === undefined ? undefined : getErrorMessage(error);
  const isPasswordMissing = info.hasPassword && password.trim() === '';

  function openLink(): void {
    if (!isPasswordMissing) onOpen(info.hasPassword ? password : null);
  }

  return (
    <>
      <EmptyState icon={info.hasPassword ? 'lock-closed' : 'eye'} {...describeLinkGate(info)} />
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
