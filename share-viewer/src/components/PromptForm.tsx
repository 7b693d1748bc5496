import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/lib/errors';
import { describeLinkPrompt } from '@/lib/sharing/describeShare';
import { i18n } from '@/locales';
import type { PromptState } from '@/services/sharing/linkVisit';

import { IconButton, Message, PrimaryButton } from './controls';

export function PromptForm({
  info,
  isOpening,
  error,
  onOpen,
}: PromptState & { onOpen: (password: string | null) => void }): ReactElement {
  const [password, setPassword] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Message icon={info.hasPassword ? 'lock-closed' : 'eye-outline'} {...describeLinkPrompt(info)}>
      <form
        className="prompt"
        onSubmit={(event) => {
          event.preventDefault();
          onOpen(info.hasPassword ? password : null);
        }}
      >
        {info.hasPassword && (
          <div className="field">
            <input
              type={isRevealed ? 'text' : 'password'}
              aria-label={i18n.t('sharing.link.passwordLabel')}
              aria-invalid={error !== undefined}
              placeholder={i18n.t('sharing.link.passwordLabel')}
              autoComplete="off"
              autoCapitalize="none"
              spellCheck={false}
              value={password}
              onChange={(event) => setPassword(event.target.value)}
              autoFocus
              required
            />
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={i18n.t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onClick={() => setIsRevealed(!isRevealed)}
            />
          </div>
        )}
        {error !== undefined && (
          <p className="error" role="alert">
            {getErrorMessage(error)}
          </p>
        )}
        <PrimaryButton type="submit" aria-busy={isOpening}>
          {i18n.t('sharing.link.open')}
        </PrimaryButton>
      </form>
    </Message>
  );
}
