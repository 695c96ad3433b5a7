import { useQuery } from '@tanstack/react-query';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Document } from '../../../store/database/documentRepository';
import type { DiagramPage } from '../../../store/database/pageRepository';
import { getPageSourceQuery } from '../../../store/pages/contentQueries';
import type { Size } from '../../../utils/graphics/geometry';
import { Icon } from '../../components/Icon';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../theme/appTheme';
import { PageImage } from '../../viewport/PageImage';

interface PageThumbnailProps {
  document: Document;
  page: DiagramPage;
  size: Size;
}

/** Stays blank for a `pending` page, so that thumbnails never delay the page that the user is waiting for. */
export function PageThumbnail({ document, page, size }: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  const { data: source } = useQuery({
    ...getPageSourceQuery(useAppStore(), document, page.pageIndex),
    enabled: page.renderStatus === 'ok',
  });
  if (page.renderStatus !== 'failed') return <PageImage source={source} size={size} keepsPreviousImage />;
  return (
    <View style={[styles.failedPage, size]}>
      <Icon icon={TriangleAlertIcon} color="warning" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  failedPage: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.warningContainer },
}));
