import ListIcon from 'lucide-react-native/icons/list';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AnnotationEditor } from '../../../store/annotations/AnnotationEditor';
import type { Document } from '../../../store/database/documentRepository';
import { IconButton } from '../../components/IconButton';
import type { PdfNavigation } from '../usePdfNavigation';
import { HistoryButtons } from './HistoryButtons';
import { PdfHeader } from './PdfHeader';
import { SaveStatus } from './SaveStatus';
import { TOOLBAR_WIDTH } from './Toolbar';

/** The width of the toolbar, and twice that of the buttons after it. A wider header has room to center the toolbar. */
const MIN_WIDTH_FOR_CENTERED_TOOLBAR = 810;

interface AnnotatorHeaderProps {
  document: Document;
  editor: AnnotationEditor;
  navigation: PdfNavigation;
  /** A wide header holds the tools and Find. */
  toolbar?: ReactElement;
  onOpenFind(): void;
  onOpenList(): void;
}

export function AnnotatorHeader({
  document,
  editor,
  navigation,
  toolbar,
  onOpenFind,
  onOpenList,
}: AnnotatorHeaderProps): ReactElement {
  const { t } = useTranslation(['annotator', 'inspect']);
  const insets = useSafeAreaInsets();
  const headerWidth = useWindowDimensions().width - insets.left - insets.right;
  const marginRight = Math.max(0, (headerWidth - MIN_WIDTH_FOR_CENTERED_TOOLBAR) / 2);
  return (
    <PdfHeader document={document} subtitle={<SaveStatus editor={editor} />}>
      {/* Without a width, Yoga gives the toolbar's growing scroll view the whole header. */}
      {toolbar && <View style={{ width: TOOLBAR_WIDTH, marginLeft: 8, marginRight }}>{toolbar}</View>}
      <HistoryButtons editor={editor} navigation={navigation} />
      {toolbar && <IconButton icon={SearchIcon} label={t('inspect:find.title')} onPress={onOpenFind} />}
      <IconButton icon={ListIcon} label={t('list.title')} onPress={onOpenList} />
    </PdfHeader>
  );
}
