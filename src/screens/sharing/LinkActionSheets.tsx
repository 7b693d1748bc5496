import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, ActionSheet, ConfirmationSheet, Notice, showToast } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import type { ListedShareLink } from '@/services/sharing/shareLinks';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useRevokeShareLink } from '@/state/shareLinks';

import { describeLinkStatus, getLinkTitle } from './describeLink';
import { LinkCover } from './LinkCover';
import { useLinkActions } from './useLinkActions';

interface LinkActionSheetsProps {
  /** Its actions are visible while this is not null. */
  link: ListedShareLink | null;
  onClose: () => void;
}

export function LinkActionSheets({ link, onClose }: LinkActionSheetsProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const { shareLink, copyLink } = useLinkActions();
  const revocation = useRevokeShareLink();
  const [revokeId, setRevokeId] = useState<string | null>(null);

  function getActions({ id, url }: ListedShareLink): Action[] {
    const revoke: Action = {
      icon: 'unlink-outline',
      label: t('sharing.actions.revoke'),
      isDestructive: true,
      onPress: () => setRevokeId(id),
    };
    if (!url) return [revoke];
    return [
      { icon: 'share-outline', label: t('sharing.actions.share'), onPress: () => shareLink(url) },
      { icon: 'copy-outline', label: t('sharing.actions.copy'), onPress: () => copyLink(url) },
      revoke,
    ];
  }

  function closeConfirmation(): void {
    setRevokeId(null);
    revocation.reset();
  }

  function revokeLink(): void {
    if (revokeId === null) return;
    revocation.mutate(revokeId, {
      onSuccess() {
        closeConfirmation();
        showToast(t('sharing.myLinks.revoked'));
      },
    });
  }

  return (
    <>
      <ActionSheet
        isVisible={link !== null}
        onClose={onClose}
        title={link ? getLinkTitle(link) : ''}
        subtitle={link ? describeLinkStatus(link, nowMs) : undefined}
        leading={<LinkCover {...link} />}
        actions={link ? getActions(link) : []}
      />
      <ConfirmationSheet
        isVisible={revokeId !== null}
        onClose={closeConfirmation}
        icon="unlink-outline"
        title={t('sharing.myLinks.revokeTitle')}
        message={t('sharing.myLinks.revokeMessage')}
        confirmLabel={t('sharing.actions.revoke')}
        onConfirm={revokeLink}
        isLoading={revocation.isPending}
        isDestructive
      >
        {revocation.error && <Notice tone="danger" message={getErrorMessage(revocation.error)} />}
      </ConfirmationSheet>
    </>
  );
}
