import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { ScreenHeader } from '../components/ScreenHeader';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET } from '../theme/tokens';

const BAR_PADDING = 10;
/** Keeps the error below the folder field clear of the keyboard too. */
const FIELD_CLEARANCE = 44;

interface UploadFrameProps {
  subtitle: string;
  buttonLabel: string;
  /** Undefined disables the button. */
  onPressButton: (() => void) | undefined;
  jobList: ReactNode;
  /** Scrolls to `jobList` on becoming true, because on a small screen the form hides a new job. */
  revealsJobList: boolean;
  /** The form. */
  children: ReactNode;
}

/** Lays out the Upload screen. Its button stays above the keyboard, or in landscape is in the header. */
export function UploadFrame({
  subtitle,
  buttonLabel,
  onPressButton,
  jobList,
  revealsJobList,
  children,
}: UploadFrameProps): ReactElement {
  const { t } = useTranslation('upload');
  const { isShort, insets, screenPadding } = useScreenLayout();
  const [bottomBarSize, handleBottomBarLayout] = useMeasuredSize();
  const [formSize, handleFormLayout] = useMeasuredSize();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  useEffect(() => {
    if (revealsJobList) scrollViewRef.current?.scrollTo({ y: formSize.height });
  }, [revealsJobList, formSize.height]);

  // The keyboard covers the home indicator, so the bar gives up that padding.
  const coveredPadding = Math.max(insets.bottom - BAR_PADDING, 0);
  const button = (
    <Button
      label={buttonLabel}
      disabled={!onPressButton}
      onPress={onPressButton}
      style={isShort ? styles.headerButton : styles.column}
    />
  );

  return (
    <>
      <ScreenHeader title={t('title')} subtitle={subtitle}>
        {isShort && button}
      </ScreenHeader>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FIELD_CLEARANCE + (isShort ? 0 : bottomBarSize.height - coveredPadding)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenPadding, isShort && { paddingBottom: insets.bottom }]}
      >
        <View onLayout={handleFormLayout} style={styles.column}>
          {children}
        </View>
        <View style={[styles.column, styles.jobList]}>{jobList}</View>
      </KeyboardAwareScrollView>
      {!isShort && (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>
          <BottomBar onLayout={handleBottomBarLayout}>{button}</BottomBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  jobList: { paddingBottom: 16 },
  headerButton: { minWidth: 120, minHeight: MIN_TOUCH_TARGET, marginRight: 10 },
});
