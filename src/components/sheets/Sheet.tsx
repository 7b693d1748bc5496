import { useCallback, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { hideToast } from '../feedback/toastStore';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called by a drag down, a tap outside, Cancel and Android's Back. The caller then clears `isVisible`. */
  onClose: () => void;
}

interface SheetProps extends SheetVisibilityProps {
  /** For screen readers. */
  label: string;
  /** Mounted anew each time the sheet opens. */
  children: ReactNode;
}

export function Sheet({ isVisible, onClose, label, children }: SheetProps): ReactElement | null {
  // The last visible content stays on screen while the panel slides out, even if the caller has dropped it.
  const [content, setContent] = useState<{ label: string; children: ReactNode } | null>(null);
  if (isVisible && (content === null || content.children !== children)) setContent({ label, children });
  const handleExited = useCallback(() => setContent(null), []);

  // This runs before the host mounts the content, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    hideToast();
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isVisible]);

  if (content === null) return null;
  return (
    <Overlay>
      <SheetPanel isOpen={isVisible} label={content.label} onClose={onClose} onExited={handleExited}>
        {content.children}
      </SheetPanel>
    </Overlay>
  );
}
