import PenLineIcon from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import type { ViewerActions } from './ViewerActions';

interface MainButtonsProps {
  actions: ViewerActions;
  /** Shortens both buttons where they would not fit. */
  isCompact: boolean;
  buttonStyle: StyleProp<ViewStyle>;
}

export function MainButtons({ actions, isCompact, buttonStyle }: MainButtonsProps): ReactElement {
  const { t } = useTranslation(['viewer', 'convert']);
  return (
    <>
      <Button
        variant="tonal"
        label={t(isCompact ? 'convert:convert' : 'convert:title')}
        aria-label={t('convert:title')}
        onPress={actions.openConvert}
        style={buttonStyle}
      />
      <Button
        label={t('markUp')}
        icon={isCompact ? undefined : PenLineIcon}
        onPress={actions.startMarkup}
        style={buttonStyle}
      />
    </>
  );
}
