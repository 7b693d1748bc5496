import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIncomingLink } from '@/state/linkVisit';

import { SharedLinkScreen } from './SharedLinkScreen';

/** Shows an incoming link above `children`. It is not a route, because it needs no account and outlasts sign-in. */
export function SharedLinkHost({ children }: { children: ReactNode }): ReactElement {
  const { link, closeLink } = useIncomingLink();
  return (
    <>
      <View aria-hidden={link !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {link && (
        <View style={StyleSheet.absoluteFill}>
          <SharedLinkScreen key={link.address.token} link={link} onClose={closeLink} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
