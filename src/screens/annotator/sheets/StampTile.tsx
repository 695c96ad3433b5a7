import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { getArtworkQuery } from '../../../store/annotations/artworkQueries';
import { createStampSource, type StampChoice } from '../../../store/annotations/stamps';
import { Touchable } from '../../components/Touchable';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { SvgItems } from '../overlay/SvgItems';

const PREVIEW_SIZE = { width: 124, height: 42 };

interface StampTileProps {
  /** Read by screen readers. */
  name: string;
  choice: StampChoice;
  onChoose(choice: StampChoice): void;
}

/** Shows a stamp on paper, as it would be placed now. */
export function StampTile({ name, choice, onChoose }: StampTileProps): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  // The stamp carries the user's name, which the picker can change.
  useStore(store.preferences.state);
  const artworkQuery = getArtworkQuery(store, createStampSource(store, choice));
  const { data: artwork } = useQuery({ ...artworkQuery, placeholderData: keepPreviousData });
  return (
    <Touchable aria-label={name} onPress={() => onChoose(choice)} style={styles.tile}>
      {artwork && (
        <Svg {...PREVIEW_SIZE} viewBox={`0 0 ${artwork.width} ${artwork.height}`}>
          <SvgItems items={artwork.items} />
        </Svg>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.button,
    backgroundColor: colors.page,
  },
}));
