import CopyIcon from 'lucide-react-native/icons/copy';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import LinkIcon from 'lucide-react-native/icons/link';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getVisibleLayerIds } from '../../../store/viewState/layerVisibility';
import { isObjectVisible } from '../../../utils/search/objectVisibility';
import type { PageObject, ShapeLink } from '../../../utils/visio/inspect/PageIndex';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LinkDialog } from '../../components/LinkDialog';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useShowToast } from '../../components/ToastProvider';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import type { DiagramNavigation } from '../useDiagramNavigation';
import type { LocatedObject, ViewedDiagram } from '../ViewedDiagram';
import { DataRow } from './DataRow';
import { InspectorHeader } from './InspectorHeader';

/** A longer name can be cut off in the title. */
const MAX_TITLE_LENGTH = 40;

interface ShapeDetailsProps {
  diagram: ViewedDiagram;
  /** On the current page. */
  selection: LocatedObject;
  navigation: DiagramNavigation;
  onMarkUp(): void;
}

function hasTextBeyondTitle({ name, text }: PageObject): boolean {
  const singleLineText = text.replace(/\s+/g, ' ').trim();
  return singleLineText !== '' && (singleLineText !== name || name.length > MAX_TITLE_LENGTH);
}

export function ShapeDetails({
  diagram,
  selection: { pageIndex, object },
  navigation,
  onMarkUp,
}: ShapeDetailsProps): ReactElement {
  const { t } = useTranslation(['inspect', 'viewer']);
  const { systemActions } = useServices();
  const showToast = useShowToast();
  const [pendingUrl, setPendingUrl] = useState<string>();

  const page = diagram.pages[pageIndex];
  const layerNames = page.layers
    .filter(layer => object.layerIds.includes(layer.id))
    .map(layer => layer.name || t('layers.unnamed'));
  const visibleLayerIds = getVisibleLayerIds(page, diagram.layerOverrides);
  const neighbors = object.neighbors.flatMap(({ objectId, connectorText }) => {
    const neighbor = navigation.objectIndex?.objects[objectId];
    return neighbor && isObjectVisible(neighbor, visibleLayerIds) ? [{ neighbor, connectorText }] : [];
  });

  function getName({ name, isLine }: PageObject): string {
    return name || t(isLine ? 'shape.unnamedConnector' : 'shape.unnamed');
  }

  function copyText(text: string): void {
    systemActions.copyText(text);
    showToast(t('shape.copied'));
  }

  function copyAllData(): void {
    const dataLines = object.data.map(({ label, value }) => t('shape.dataRow', { label, value }));
    copyText([object.text || getName(object), ...dataLines].join('\n'));
  }

  function renderLink({ label, target }: ShapeLink, index: number): ReactElement {
    const isPageLink = target.type === 'page';
    return (
      <NavigationRow
        key={`link ${index}`}
        title={isPageLink ? t('link.goToPage', { name: diagram.pages[target.pageIndex].name }) : label}
        titleColor="primary"
        leading={<Icon icon={isPageLink ? LinkIcon : ExternalLinkIcon} color="primary" size={18} />}
        onPress={() => (isPageLink ? navigation.followPageLink(target.pageIndex) : setPendingUrl(target.url))}
        style={styles.row}
      />
    );
  }

  return (
    <View>
      <InspectorHeader
        title={getName(object)}
        subtitle={
          layerNames.length > 0
            ? t('shape.layers', { count: layerNames.length, names: layerNames.join(', ') })
            : undefined
        }
        closeLabel={t('shape.close')}
        onClose={navigation.clearSelection}
      >
        <IconButton
          icon={PenLineIcon}
          iconSize={20}
          label={t('viewer:markUpHere')}
          color="primary"
          onPress={onMarkUp}
        />
        <IconButton
          icon={CopyIcon}
          iconSize={20}
          label={t('shape.copyAll')}
          color="onSurfaceVariant"
          onPress={copyAllData}
        />
      </InspectorHeader>
      {hasTextBeyondTitle(object) && (
        <AppText selectable style={styles.section}>
          {object.text}
        </AppText>
      )}
      {object.data.length + object.links.length > 0 && (
        <Card style={styles.section}>
          {object.data.map((row, index) => (
            <DataRow key={`data ${index}`} {...row} onCopy={copyText} />
          ))}
          {object.links.map(renderLink)}
        </Card>
      )}
      {neighbors.length > 0 && (
        <>
          <SectionLabel>{t('shape.connectedTo')}</SectionLabel>
          <Card>
            {neighbors.map(({ neighbor, connectorText }, index) => (
              <NavigationRow
                key={index}
                title={getName(neighbor)}
                value={connectorText}
                onPress={() => navigation.selectObject({ pageIndex, object: neighbor })}
                style={styles.row}
              />
            ))}
          </Card>
        </>
      )}
      <LinkDialog url={pendingUrl} onClose={() => setPendingUrl(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 12 },
  row: { minHeight: MIN_TOUCH_TARGET },
});
