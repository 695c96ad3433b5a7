import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { clamp } from '../../utils/graphics/geometry';
import { getPageFrame } from '../../utils/viewport/camera';
import { createThemedStyles } from '../theme/appTheme';
import { PageLayers, type PageLayersProps } from './PageLayers';
import { PageNotice } from './PageNotice';
import type { ViewportProps } from './ViewportProps';

/** Room for an icon, a message and a button, however narrow or short the failed page is. */
const MIN_CARD_SIDE_DP = 340;

type PageViewProps = Omit<PageLayersProps, 'onError'> & Pick<ViewportProps, 'renderFailedPage'>;

/** A page, or the card that replaces it when it cannot be shown. */
export function PageView({ renderFailedPage, ...props }: PageViewProps): ReactElement {
  const { page, pageIndex, layout } = props;
  const styles = useStyles();
  const [failedPath, setFailedPath] = useState<string>();
  const hasDrawError = failedPath !== undefined && failedPath === page.source?.path;
  const hasFailed = page.hasFailed || hasDrawError;
  const notifyPageReady = useEffectEvent(() => props.onPageReady?.());
  useEffect(() => {
    if (hasFailed) notifyPageReady();
  }, [hasFailed]);

  if (!hasFailed) return <PageLayers {...props} onError={() => setFailedPath(page.source?.path)} />;

  const { width, height } = getPageFrame(layout, pageIndex);
  const { contentArea } = layout;
  const sizeDp = {
    width: clamp(width, MIN_CARD_SIDE_DP, contentArea.width),
    // In a column, a taller card would cover the neighboring pages.
    height: layout.mode === 'paged' ? clamp(height, MIN_CARD_SIDE_DP, contentArea.height) : height,
  };
  return (
    <PageNotice pageIndex={pageIndex} pageSize={page} sizeDp={sizeDp} style={styles.card}>
      {renderFailedPage(pageIndex, page.hasFailed ? undefined : () => setFailedPath(undefined))}
    </PageNotice>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { overflow: 'hidden', borderRadius: 16, backgroundColor: colors.surface },
}));
