import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Sheet, SheetHeader } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { describeFiles, getShareTitle } from '@/lib/sharing/describeShare';
import type { ShareOptions } from '@/lib/sharing/shareOptions';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { usePlayHaptic } from '@/state/haptics';
import { useCreateShareLink, useShareSelection } from '@/state/shareLinks';

import { CreatedLink } from './CreatedLink';
import { LinkCover } from './LinkCover';
import { ShareOptionsForm } from './ShareOptionsForm';
import { useLinkActions } from './useLinkActions';

interface ShareLinkSheetProps {
  /** The sheet is visible while this is not null. */
  target: ShareTarget | null;
  onClose: () => void;
}

function ShareLinkContent({ target, onClose }: ShareLinkSheetProps & { target: ShareTarget }): ReactElement {
  const { t } = useTranslation();
  const selection = useShareSelection(target);
  const creation = useCreateShareLink(target);
  const { shareLink } = useLinkActions();
  const playHaptic = usePlayHaptic();
  const metadata = selection.data?.metadata;
  const items = selection.data?.entries.map((entry) => entry.item) ?? [];

  function createLink(options: ShareOptions): void {
    creation.mutate(options, {
      onSuccess(link) {
        playHaptic('success');
        shareLink(link.url);
      },
      onError: () => playHaptic('error'),
    });
  }

  function renderBody(): ReactElement {
    if (creation.data) return <CreatedLink link={creation.data} />;
    if (selection.error) return <Notice message={getErrorMessage(selection.error)} />;
    return (
      <ShareOptionsForm onSubmit={createLink} isSubmitting={creation.isPending} error={creation.error} />
    );
  }

  return (
    <>
      <SheetHeader
        title={metadata ? getShareTitle(metadata.title, items.length) : t('sharing.create.title')}
        subtitle={metadata && describeFiles(items)}
        leading={
          <LinkCover
            metadata={metadata}
            coverItem={items.find((item) => item.id === metadata?.coverItemId)}
          />
        }
        onClose={onClose}
      />
      {renderBody()}
    </>
  );
}

export function ShareLinkSheet({ target, onClose }: ShareLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={target !== null} onClose={onClose} label={t('sharing.create.title')}>
      {target && <ShareLinkContent target={target} onClose={onClose} />}
    </Sheet>
  );
}
