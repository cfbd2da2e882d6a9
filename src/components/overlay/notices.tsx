import { useLayoutEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { NoticeBanner, type Notice } from './NoticeBanner';

let showInHost: ((notice: Notice | null) => void) | undefined;

/** A short message that goes away by itself. An open sheet hides it: use the sheet's `error`. */
export function showNotice(message: string, options: Omit<Notice, 'message'> = {}): void {
  showInHost?.({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideNotice(): void {
  showInHost?.(null);
}

/** Rendered once, after the screens. Until there is a notice, none of the banner's code is run. */
export function NoticeHost(): ReactElement | null {
  const [notice, setNotice] = useState<Notice | null>(null);
  // Ahead of the screens' effects, which may show a notice as they mount.
  useLayoutEffect(() => {
    showInHost = setNotice;
    return () => (showInHost = undefined);
  }, []);
  return notice && <NoticeBanner notice={notice} />;
}
