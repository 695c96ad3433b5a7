import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Annotation } from '../../../utils/annotations/Annotation';
import { getTextColor, parseAnnotationColor } from '../../../utils/annotations/annotationColors';
import { formatHexColor } from '../../../utils/graphics/color';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { MessageState } from '../../components/MessageState';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { useLocaleFormatter } from '../../hooks/useLocaleFormatter';
import { createThemedStyles } from '../../theme/appTheme';
import { ANNOTATION_ICONS } from '../annotationIcons';
import { getAnnotationName } from '../getAnnotationName';

const TILE_SIZE = 34;

interface AnnotationListProps {
  annotations: readonly Annotation[];
  contentStyle: StyleProp<ViewStyle>;
  onSelect(annotation: Annotation): void;
}

function AnnotationTile({ annotation: { type, color } }: { annotation: Annotation }): ReactElement {
  const styles = useStyles();
  const Glyph = ANNOTATION_ICONS[type];
  if (type === 'image') return <IconTile icon={Glyph} size={TILE_SIZE} />;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: color }]}>
      <Glyph size={TILE_SIZE / 2} strokeWidth={2} color={formatHexColor(getTextColor(parseAnnotationColor(color)))} />
    </View>
  );
}

/** Every annotation by page, in the order in which they were added. It must be the child of a list sheet. */
export function AnnotationList({ annotations, contentStyle, onSelect }: AnnotationListProps): ReactElement {
  const { t } = useTranslation(['annotator', 'viewer']);
  const styles = useStyles();
  const { formatDate } = useLocaleFormatter();
  const rows = [...annotations].sort((a, b) => a.pageIndex - b.pageIndex || a.zIndex - b.zIndex);

  function renderRow({ item: annotation, index }: { item: Annotation; index: number }): ReactElement {
    const { pageIndex, text, updatedAt } = annotation;
    return (
      <>
        {rows[index - 1]?.pageIndex !== pageIndex && (
          <SectionLabel>{t('viewer:pages.page', { pageNumber: pageIndex + 1 })}</SectionLabel>
        )}
        <Touchable onPress={() => onSelect(annotation)} style={styles.row}>
          <AnnotationTile annotation={annotation} />
          <View style={styles.texts}>
            <View style={styles.heading}>
              <AppText variant="bodyStrong">{getAnnotationName(annotation)}</AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {formatDate(updatedAt)}
              </AppText>
            </View>
            {text !== null && <AppText>{text}</AppText>}
          </View>
        </Touchable>
      </>
    );
  }

  if (rows.length === 0) {
    const graphic = <IconTile icon={PenLineIcon} size={64} />;
    return <MessageState graphic={graphic} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />;
  }
  return <BottomSheetFlatList data={rows} renderItem={renderRow} contentContainerStyle={contentStyle} />;
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 4,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: 10,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
