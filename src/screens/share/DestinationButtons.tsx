import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import MailIcon from 'lucide-react-native/icons/mail';
import PrinterIcon from 'lucide-react-native/icons/printer';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconComponent } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { createThemedStyles } from '../theme/appTheme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, RADII } from '../theme/tokens';
import type { Destination } from './useShareFlow';

const DESTINATIONS: [Destination, IconComponent][] = [
  ['cloud', CloudUploadIcon],
  ['email', MailIcon],
  ['print', PrinterIcon],
  ['system', ShareIcon],
];
/** With larger text, the four labels no longer fit side by side on a phone. */
const MAX_FONT_SCALE_FOR_ONE_ROW = 1.4;

interface DestinationButtonsProps {
  canPrint: boolean;
  onSelect(destination: Destination): void;
}

export function DestinationButtons({ canPrint, onSelect }: DestinationButtonsProps): ReactElement {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { isShort } = useScreenLayout();
  const hasTwoRows = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_ONE_ROW && !isShort;
  return (
    <View style={styles.buttons}>
      {DESTINATIONS.map(([destination, icon]) => (
        <Touchable
          key={destination}
          disabled={destination === 'print' && !canPrint}
          onPress={() => onSelect(destination)}
          style={[styles.button, (isShort || hasTwoRows) && styles.compactButton, hasTwoRows && styles.halfWidth]}
        >
          <Icon icon={icon} color="primary" size={24} />
          <AppText variant="captionStrong" color="primary">
            {t(`destinations.${destination}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  button: {
    flexGrow: 1,
    flexBasis: '15%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 72,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
  compactButton: { flexDirection: 'row', gap: 8, minHeight: MIN_TOUCH_TARGET, borderRadius: RADII.button },
  halfWidth: { flexBasis: '40%' },
}));
