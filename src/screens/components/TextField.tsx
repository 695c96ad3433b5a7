import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, useAppTheme } from '../theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADII, TYPOGRAPHY } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  errorText?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  icon,
  trailing,
  errorText,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorText);
  return (
    <View style={style}>
      <View style={[styles.field, isFocused && styles.focusedField, errorText !== undefined && styles.invalidField]}>
        {icon && <Icon icon={icon} color="onSurfaceVariant" size={20} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      {errorText !== undefined && (
        <AppText role="alert" variant="caption" color="error" style={styles.error}>
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 11,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceVariant,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  focusedField: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidField: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET - 2 * BORDER_WIDTH,
    padding: 0,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // A line height would push single-line text off center on iOS.
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.onSurface,
  },
  multilineInput: { minHeight: 104, maxHeight: 180, paddingVertical: 10, textAlignVertical: 'top' },
  error: { marginTop: 6, marginHorizontal: 4 },
}));
