import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { FormScrollView, type FormScrollViewHandle } from '../components/FormScrollView';
import { ScreenHeader } from '../components/ScreenHeader';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET } from '../theme/tokens';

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
  const [formSize, handleFormLayout] = useMeasuredSize();
  const scrollViewRef = useRef<FormScrollViewHandle>(null);

  useEffect(() => {
    if (revealsJobList) scrollViewRef.current?.scrollTo({ y: formSize.height });
  }, [revealsJobList, formSize.height]);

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
      <FormScrollView
        ref={scrollViewRef}
        footer={!isShort && button}
        contentContainerStyle={[screenPadding, isShort && { paddingBottom: insets.bottom }]}
      >
        <View onLayout={handleFormLayout} style={styles.column}>
          {children}
        </View>
        <View style={[styles.column, styles.jobList]}>{jobList}</View>
      </FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  jobList: { paddingBottom: 16 },
  headerButton: { minWidth: 120, minHeight: MIN_TOUCH_TARGET, marginRight: 10 },
});
