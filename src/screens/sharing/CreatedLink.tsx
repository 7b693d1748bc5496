import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, Group, IconTile, Row } from '@/components';
import type { ShareLink } from '@/services/sharing/shareLinks';
import { useCurrentTimeMs } from '@/state/currentTime';

import { describeLinkStatus } from './describeLink';
import { LockNote } from './LockNote';
import { useLinkActions } from './useLinkActions';

export function CreatedLink({ link }: { link: ShareLink }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const { shareLink, copyLink } = useLinkActions();
  return (
    <>
      <Group>
        <Row
          leading={<IconTile icon="checkmark" tone="success" />}
          title={t('sharing.create.readyTitle')}
          subtitle={describeLinkStatus(link, nowMs)}
        />
      </Group>
      <LockNote text={t(link.hasPassword ? 'sharing.create.passwordNote' : 'sharing.create.keyNote')} />
      <ButtonRow
        buttons={[
          {
            label: t('sharing.actions.copy'),
            icon: 'copy-outline',
            variant: 'secondary',
            onPress: () => copyLink(link.url),
          },
          { label: t('sharing.actions.share'), icon: 'share-outline', onPress: () => shareLink(link.url) },
        ]}
      />
    </>
  );
}
