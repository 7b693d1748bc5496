import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  EmptyState,
  ErrorState,
  ScrollScreen,
  SkeletonRows,
  useHardwareBack,
} from '@/components';
import { formatServerUrl } from '@/lib/api/serverUrl';
import { describeLinkProblem } from '@/lib/sharing/describeShare';
import type { IncomingLink } from '@/services/sharing/incomingLinks';
import { useVisitState } from '@/state/linkVisit';

import { LinkPrompt } from './LinkPrompt';
import { OpenedLinkScreen } from './OpenedLinkScreen';

export function SharedLinkScreen({
  link,
  onClose,
}: {
  link: IncomingLink;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { visit } = link;
  const state = useVisitState(visit);
  useHardwareBack(true, onClose);

  // The server's name is always shown, because any app or page can send a link to any server.
  const header = (
    <BackHeader
      title={t('sharing.link.promptTitle')}
      subtitle={formatServerUrl(link.address.serverUrl)}
      backIcon="close"
      backLabel={t('common.close')}
      onBack={onClose}
    />
  );
  if (state.status === 'open') return <OpenedLinkScreen link={state.link} rootHeader={header} />;
  return (
    <ScrollScreen header={header}>
      {state.status === 'loading' && <SkeletonRows />}
      {state.status === 'failed' && <ErrorState error={state.error} onRetry={() => void visit.load()} />}
      {state.status === 'problem' && <EmptyState tone="neutral" {...describeLinkProblem(state.problem)} />}
      {state.status === 'prompt' && (
        <LinkPrompt {...state} onOpen={(password) => void visit.submitPrompt(password)} />
      )}
    </ScrollScreen>
  );
}
