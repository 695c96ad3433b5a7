import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { StartupProblemScreen } from './StartupProblemScreen';

const WEB_VIEW_STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.webview';

/**
 * Shows `children` unless the system WebView turns out to be too old. That can happen only on Android, because the
 * minimum iOS version includes a sufficient one.
 */
export function WebViewGate({ children }: PropsWithChildren): ReactNode {
  const { pageRasterizer, systemActions } = useServices();
  const { data: isSupported } = useQuery({
    queryKey: ['isWebViewSupported'],
    queryFn: () => pageRasterizer.isWebViewSupported(),
  });
  if (isSupported !== false) return children;
  // Without a store or a browser, the screen's message still says what to update.
  const openStore = (): Promise<void> => systemActions.openUrl(WEB_VIEW_STORE_URL).catch(() => undefined);
  return <StartupProblemScreen problem="outdatedWebView" onAction={openStore} />;
}
