import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addRecentLabel,
  parseStampLabel,
  RECENT_STAMP_LABELS_PREFERENCE,
  STANDARD_STAMPS,
  type StampChoice,
} from '../../../store/annotations/stamps';
import { MAX_STAMP_LABEL_LENGTH } from '../../../utils/annotations/annotationLimits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { usePreference } from '../../hooks/usePreference';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { AuthorNameRow } from '../../settings/AuthorNameRow';
import { StampTile } from './StampTile';

const CELL_PADDING = 5;

interface StampSheetProps {
  isOpen: boolean;
  onClose(): void;
  onChoose(choice: StampChoice): void;
}

/** Offers the standard stamps, the recent custom ones, and a new custom one. */
export function StampSheet({ isOpen, onClose, onChoose }: StampSheetProps): ReactElement {
  const { t } = useTranslation('annotator');
  const { isWide, isShort } = useScreenLayout();
  const [recentLabels, setRecentLabels] = usePreference(RECENT_STAMP_LABELS_PREFERENCE);
  const [isCustomDialogOpen, setIsCustomDialogOpen] = useState(false);
  const cellStyle = [styles.cell, (isWide || isShort) && styles.thirdWidthCell];

  const standardTiles = STANDARD_STAMPS.map(stamp => {
    const name = t(`stamps.${stamp.name}`);
    return { name, choice: { label: name.toUpperCase(), color: stamp.color } };
  });
  const recentTiles = recentLabels.map(label => ({ name: label, choice: { label } }));

  function chooseStamp(choice: StampChoice): void {
    onClose();
    onChoose(choice);
  }

  async function chooseCustomStamp(text: string): Promise<void> {
    const label = parseStampLabel(text);
    setRecentLabels(addRecentLabel(recentLabels, label));
    chooseStamp({ label });
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('stamps.title')}>
        <View style={styles.grid}>
          {[...standardTiles, ...recentTiles].map((tile, index) => (
            <View key={index} style={cellStyle}>
              <StampTile {...tile} onChoose={chooseStamp} />
            </View>
          ))}
          <View style={cellStyle}>
            <Button
              variant="tonal"
              icon={PlusIcon}
              label={t('stamps.custom')}
              onPress={() => setIsCustomDialogOpen(true)}
              style={styles.customButton}
            />
          </View>
        </View>
        <Card>
          <AuthorNameRow />
        </Card>
      </Sheet>
      <TextPromptDialog
        isOpen={isCustomDialogOpen}
        onClose={() => setIsCustomDialogOpen(false)}
        title={t('stamps.customTitle')}
        submitLabel={t('stamps.use')}
        fieldProps={{
          label: t('stamps.field'),
          placeholder: t('stamps.placeholder'),
          autoCapitalize: 'characters',
          maxLength: MAX_STAMP_LABEL_LENGTH,
        }}
        onSubmit={chooseCustomStamp}
        describeError={() => t('stamps.emptyLabel')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING, marginBottom: 10 },
  cell: { width: '50%', minHeight: 78, padding: CELL_PADDING },
  thirdWidthCell: { width: '33.3%' },
  customButton: { flexGrow: 1 },
});
