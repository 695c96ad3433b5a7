import { useQuery } from '@tanstack/react-query';
import FlagIcon from 'lucide-react-native/icons/flag';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCommentsQuery } from '../../../store/pages/contentQueries';
import type { SheetAction } from '../../components/ActionSheet';
import { OpenDocumentMenu } from '../../files/actions/OpenDocumentMenu';
import { useAppStore } from '../../hooks/useAppStore';
import { PagePickerSheet } from '../../pages/PagePickerSheet';
import type { PageListProps } from '../../pages/PageTile';
import type { DiagramNavigation } from '../useDiagramNavigation';
import type { ViewedDiagram } from '../ViewedDiagram';
import { CommentsSheet } from './CommentsSheet';
import { PageTextSheet } from './PageTextSheet';

export type ViewerSheetName = 'menu' | 'pagePicker' | 'comments' | 'pageText';

interface ViewerSheetsProps {
  diagram: ViewedDiagram;
  navigation: DiagramNavigation;
  pageList: PageListProps;
  openSheetName: ViewerSheetName | undefined;
  onChangeSheet(sheetName: ViewerSheetName | undefined): void;
  onReport(): void;
}

/** The viewer's menu and the modal sheets that it leads to. */
export function ViewerSheets(props: ViewerSheetsProps): ReactElement {
  const { diagram, navigation, pageList, openSheetName, onChangeSheet, onReport } = props;
  const { document, pages } = diagram;
  const { t } = useTranslation(['viewer', 'inspect']);
  const { data: comments = [] } = useQuery(getCommentsQuery(useAppStore(), document));
  const closeSheet = (): void => onChangeSheet(undefined);

  const actions: SheetAction[] = [];
  if (pages.length > 1) {
    actions.push({ label: t('pages.goTo'), icon: LayoutGridIcon, onPress: () => onChangeSheet('pagePicker') });
  }
  if (comments === null || comments.length > 0) {
    const label = comments ? t('inspect:comments.menuItem', { count: comments.length }) : t('inspect:comments.title');
    actions.push({ label, icon: MessageSquareTextIcon, onPress: () => onChangeSheet('comments') });
  }
  if (navigation.objectIndex) {
    actions.push({ label: t('inspect:pageText.title'), icon: TypeIcon, onPress: () => onChangeSheet('pageText') });
  }

  return (
    <>
      <OpenDocumentMenu
        document={document}
        isOpen={openSheetName === 'menu'}
        onClose={closeSheet}
        leadingActions={actions}
        trailingActions={[{ label: t('reportProblem'), icon: FlagIcon, onPress: onReport }]}
      />
      <PagePickerSheet {...pageList} isOpen={openSheetName === 'pagePicker'} onClose={closeSheet} />
      <CommentsSheet
        isOpen={openSheetName === 'comments'}
        onClose={closeSheet}
        comments={comments}
        pages={pages}
        onSelectComment={navigation.showComment}
      />
      <PageTextSheet
        isOpen={openSheetName === 'pageText'}
        onClose={closeSheet}
        diagram={diagram}
        navigation={navigation}
      />
    </>
  );
}
