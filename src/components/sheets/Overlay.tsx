import { omit } from 'es-toolkit';
import {
  createContext,
  Fragment,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Overlays = Record<string, ReactNode>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Renders `children` in the nearest OverlayHost, above the navigators. A native Modal is not used, because it
 * could show above the passcode lock. The children see the host's contexts, not the screen's.
 */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);
  if (!setOverlays) throw new Error('Overlay requires an OverlayHost');
  // A layout effect updates the host before the frame is drawn, which controlled text inputs depend on.
  useLayoutEffect(
    () => setOverlays((overlays) => ({ ...overlays, [id]: children })),
    [setOverlays, id, children],
  );
  useLayoutEffect(() => () => setOverlays((overlays) => omit(overlays, [id])), [setOverlays, id]);
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>({});
  const entries = Object.entries(overlays);
  return (
    <SetOverlaysContext value={setOverlays}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(([id, overlay]) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </SetOverlaysContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
