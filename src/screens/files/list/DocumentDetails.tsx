import BanIcon from 'lucide-react-native/icons/ban';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import FolderIcon from 'lucide-react-native/icons/folder';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { DocumentItem } from '../../../store/files/folderListing';
import { AppText } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import { KindBadge } from '../../components/KindBadge';
import { useLocaleFormatter } from '../../hooks/useLocaleFormatter';
import type { ColorName } from '../../theme/colors';
import { MatchSnippet } from './MatchSnippet';
import type { DocumentDescription } from './useDocumentDescription';

const STATUS_STYLES = {
  pending: { icon: ClockIcon, color: 'primary' },
  partial: { icon: TriangleAlertIcon, color: 'warning' },
  unsupported: { icon: BanIcon, color: 'warning' },
  failed: { icon: CircleAlertIcon, color: 'error' },
} as const;

interface DocumentDetailsProps {
  document: DocumentItem;
  description: DocumentDescription;
  /** Gives the date a line of its own, without the time. */
  isNarrow: boolean;
  /** The style of the lines below the name. */
  captionsStyle?: StyleProp<ViewStyle>;
}

/** The text of a document's row or card. */
export function DocumentDetails({
  document,
  description,
  isNarrow,
  captionsStyle,
}: DocumentDetailsProps): ReactElement {
  const { formatDay } = useLocaleFormatter();
  const { name, kind, parseStatus, annotationCount, textMatch } = document;
  return (
    <View style={styles.details}>
      <View style={styles.title}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrinkingText}>
          {name}
        </AppText>
        {annotationCount > 0 && <IconCaption icon={PenLineIcon} text={String(annotationCount)} />}
      </View>
      <View style={[styles.details, captionsStyle]}>
        <View style={styles.metadata}>
          <KindBadge kind={kind} />
          <AppText variant="caption" color="onSurfaceVariant">
            {isNarrow ? description.size : `${description.size} · ${description.date}`}
          </AppText>
        </View>
        {isNarrow && (
          <AppText variant="caption" color="onSurfaceVariant">
            {formatDay(document.updatedAt)}
          </AppText>
        )}
        {parseStatus !== 'ok' && <IconCaption {...STATUS_STYLES[parseStatus]} text={description.status} />}
        {description.reason !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description.reason}
          </AppText>
        )}
        {textMatch && <MatchSnippet documentId={document.id} textMatch={textMatch} pageLabel={description.matchPage} />}
        {description.location !== undefined && <IconCaption icon={FolderIcon} text={description.location} />}
      </View>
    </View>
  );
}

interface IconCaptionProps {
  icon: IconComponent;
  color?: ColorName;
  text: string | undefined;
}

function IconCaption({ icon, color = 'onSurfaceVariant', text }: IconCaptionProps): ReactElement {
  return (
    <View style={styles.iconCaption}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="caption" color={color} numberOfLines={1} ellipsizeMode="head" style={styles.shrinkingText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 3 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 3 },
  iconCaption: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinkingText: { flexShrink: 1 },
});
