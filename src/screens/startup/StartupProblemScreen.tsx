import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';
import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../theme/appTheme';

export type StartupProblem = 'databaseUnavailable' | 'newerDatabase' | 'outdatedWebView' | 'unexpectedError';

interface StartupProblemScreenProps {
  problem: StartupProblem;
  onAction(): void;
}

/** Replaces the whole app when it cannot run. */
export function StartupProblemScreen({ problem, onAction }: StartupProblemScreenProps): ReactElement {
  const { t } = useTranslation('startup');
  const styles = useStyles();
  const { systemActions } = useServices();

  useEffect(() => {
    systemActions.hideLaunchScreen();
  }, [systemActions]);

  return (
    <View style={styles.screen}>
      <MessageState
        graphic={<IconTile icon={TriangleAlertIcon} tone="warning" size={64} />}
        title={t(`${problem}.title`)}
        message={t(`${problem}.message`)}
      >
        <Button label={t(`${problem}.action`)} onPress={onAction} />
      </MessageState>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
