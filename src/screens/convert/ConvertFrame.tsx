import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../components/Button';
import { FormScrollView } from '../components/FormScrollView';
import { ScreenHeader } from '../components/ScreenHeader';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../theme/tokens';

const FORM_GAP = 10;
/** In a shorter window, the preview scrolls away with the form, so that the range field fits above the keyboard. */
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 800;

interface ConvertFrameProps {
  fileName: string | undefined;
  /** Undefined disables Convert. */
  onConvert: (() => void) | undefined;
  renderPreview(style: StyleProp<ViewStyle>): ReactNode;
  notices: ReactNode;
  /** The form's cards. */
  children: ReactNode;
}

/** Lays out the Convert screen. The Convert button rides on the keyboard, or in landscape sits in the header. */
export function ConvertFrame({
  fileName,
  onConvert,
  renderPreview,
  notices,
  children,
}: ConvertFrameProps): ReactElement {
  const { t } = useTranslation('convert');
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { isShort, isTablet, insets, screenPadding } = useScreenLayout();
  const isSideBySide = isTablet || isShort;
  const isPreviewFixed = isSideBySide || height / fontScale >= MIN_HEIGHT_FOR_FIXED_PREVIEW;

  const sidePreviewPadding = { paddingLeft: insets.left, paddingBottom: insets.bottom + FORM_GAP };
  const preview = renderPreview(isSideBySide ? [styles.sidePreview, sidePreviewPadding] : styles.topPreview);
  const convertButton = (
    <Button label={t('convert')} disabled={!onConvert} onPress={onConvert} style={isShort && styles.headerButton} />
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('title')} subtitle={fileName ?? ' '} leadingButton="close">
        {isShort && convertButton}
      </ScreenHeader>
      <View style={[styles.body, isSideBySide && styles.sideBySide]}>
        {isPreviewFixed && preview}
        <View style={isSideBySide ? styles.sideForm : styles.body}>
          <FormScrollView
            footer={
              !isShort && (
                <>
                  {notices}
                  {convertButton}
                </>
              )
            }
          >
            {!isPreviewFixed && preview}
            <View
              style={[
                styles.form,
                screenPadding,
                isShort && { paddingLeft: 16, paddingBottom: insets.bottom + FORM_GAP },
              ]}
            >
              {isShort && notices}
              {children}
            </View>
          </FormScrollView>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  topPreview: { height: 176 },
  sidePreview: { flex: 1 },
  sideForm: { width: 440, maxWidth: '62%', borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  form: { gap: FORM_GAP, paddingVertical: 12 },
  bottomBar: { gap: 8 },
  headerButton: { minWidth: 120, minHeight: MIN_TOUCH_TARGET, marginRight: 10 },
}));
