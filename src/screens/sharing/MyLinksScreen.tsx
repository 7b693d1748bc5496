import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  EmptyState,
  ErrorState,
  getRowPosition,
  IconButton,
  Notice,
  PullToRefresh,
  Row,
  Screen,
  SkeletonRows,
  useBottomClearance,
} from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import type { ListedShareLink } from '@/services/sharing/shareLinks';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useIsOffline } from '@/state/network';
import { useShareLinks, useShareLinksRequest } from '@/state/shareLinks';
import { spacing } from '@/theme';

import { describeLinkStatus, getLinkTitle } from './describeLink';
import { LinkActionSheets } from './LinkActionSheets';
import { LinkCover } from './LinkCover';
import { useLinkActions } from './useLinkActions';

export function MyLinksScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: links, error: cacheError } = useShareLinks();
  const request = useShareLinksRequest();
  const isOffline = useIsOffline();
  const nowMs = useCurrentTimeMs();
  const paddingBottom = useBottomClearance();
  const { copyLink } = useLinkActions();
  const [selectedLink, setSelectedLink] = useState<ListedShareLink | null>(null);
  const error = request.error ?? cacheError;
  const retryRequest = (): void => void request.refetch();

  function renderRow(link: ListedShareLink, index: number, rowCount: number): ReactElement {
    const title = getLinkTitle(link);
    const { url } = link;
    return (
      <Row
        position={getRowPosition(index, rowCount)}
        leading={<LinkCover {...link} />}
        title={title}
        titleLineCount={1}
        subtitle={describeLinkStatus(link, nowMs)}
        onPress={() => setSelectedLink(link)}
        action={
          url && (
            <IconButton
              icon="copy-outline"
              label={t('sharing.actions.copyNamed', { title })}
              onPress={() => copyLink(url)}
              isPlain
            />
          )
        }
      />
    );
  }

  function renderContent(): ReactElement {
    if (!links && error) return <ErrorState error={error} onRetry={retryRequest} />;
    if (!links) {
      return (
        <View style={styles.margin}>
          <SkeletonRows />
        </View>
      );
    }
    return (
      <>
        {error && !isOffline && (
          <View style={[styles.margin, styles.notice]}>
            <Notice
              message={getErrorMessage(error)}
              action={{ label: t('common.tryAgain'), onPress: retryRequest }}
            />
          </View>
        )}
        {links.length === 0 ? (
          <EmptyState
            icon="link"
            title={t('sharing.myLinks.emptyTitle')}
            message={t('sharing.myLinks.emptyMessage')}
          />
        ) : (
          <RecyclingList
            data={links}
            keyExtractor={(link) => link.id}
            renderItem={({ item, index }) => renderRow(item, index, links.length)}
            refreshControl={<PullToRefresh onRefresh={request.refetch} />}
            contentContainerStyle={{ ...styles.margin, paddingBottom }}
          />
        )}
      </>
    );
  }

  return (
    <Screen header={<BackHeader title={t('sharing.myLinks.title')} />}>
      <OfflineBanner />
      {renderContent()}
      <LinkActionSheets link={selectedLink} onClose={() => setSelectedLink(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: spacing.lg },
  notice: { paddingBottom: spacing.md },
});
