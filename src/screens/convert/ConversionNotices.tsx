import LayersIcon from 'lucide-react-native/icons/layers';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listOmittedLayerNames, type OutputPage } from '../../store/convert/planConversion';
import type { LayerOverrides } from '../../store/database/viewStateRepository';
import { AppText } from '../components/AppText';
import { Icon, type IconComponent } from '../components/Icon';
import type { ColorName } from '../theme/colors';
import { describeFailedPages } from './describeFailedPages';

interface ConversionNoticesProps {
  outputPages: readonly OutputPage[];
  layerOverrides: LayerOverrides;
}

/** Says what the PDF will lack. */
export function ConversionNotices({ outputPages, layerOverrides }: ConversionNoticesProps): ReactElement {
  const { t } = useTranslation(['convert', 'inspect']);
  const pages = outputPages.map(({ page }) => page);
  const failedPageIndexes = pages.filter(page => page.renderStatus === 'failed').map(page => page.pageIndex);
  const layerNames = listOmittedLayerNames(pages, layerOverrides).map(name => name || t('inspect:layers.unnamed'));
  return (
    <>
      {failedPageIndexes.length > 0 && (
        <Notice icon={TriangleAlertIcon} color="warning" text={describeFailedPages(failedPageIndexes)} />
      )}
      {layerNames.length > 0 && (
        <Notice
          icon={LayersIcon}
          color="onSurfaceVariant"
          text={t('omittedLayers', { count: layerNames.length, names: layerNames.join(', ') })}
        />
      )}
    </>
  );
}

function Notice({ icon, color, text }: { icon: IconComponent; color: ColorName; text: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon icon={icon} color={color} size={16} />
      <AppText variant="caption" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flexShrink: 1 },
});
