import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiagramNavigation } from '../useDiagramNavigation';
import type { ViewedDiagram } from '../ViewedDiagram';
import { LayerList } from './LayerList';
import { ShapeDetails } from './ShapeDetails';

interface InspectorProps {
  diagram: ViewedDiagram;
  navigation: DiagramNavigation;
  areLayersOpen: boolean;
  onMarkUp(): void;
  onCloseLayers(): void;
}

/** The content of the inspector's sheet or panel: the selected shape, the layers of the current page, or both. */
export function Inspector({
  diagram,
  navigation,
  areLayersOpen,
  onMarkUp,
  onCloseLayers,
}: InspectorProps): ReactElement {
  const { selection, currentPageIndex } = navigation;
  return (
    <View style={styles.sections}>
      {selection && (
        <ShapeDetails diagram={diagram} selection={selection} navigation={navigation} onMarkUp={onMarkUp} />
      )}
      {areLayersOpen && <LayerList diagram={diagram} pageIndex={currentPageIndex} onClose={onCloseLayers} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 20 },
});
