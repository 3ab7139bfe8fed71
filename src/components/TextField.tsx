import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { countCharacters } from '../domain/text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTextStyle } from '../hooks/useTextStyle';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Input is never truncated, which would break an IME composition. */
  maxCharacters?: number;
  /** Shows `label` as the placeholder of a pill-shaped field. */
  isLabelHidden?: boolean;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const used = countCharacters(text);
  return (
    <Text
      variant="caption"
      tone={used > limit ? 'danger' : 'muted'}
      maxScale={1.3}
      style={styles.counter}
    >
      {t('common.field.characterCount', { used, limit })}
    </Text>
  );
}

export function TextField({
  label,
  value,
  error,
  maxCharacters,
  isLabelHidden = false,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, mode } = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontWeight, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;
  const hasCounter = maxCharacters !== undefined && value !== '' && (isFocused || Boolean(error));
  useAnnouncement(error);
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" tone="muted" style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isLabelHidden && styles.pill,
          { backgroundColor: colors.container, borderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          value={value}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.accent}
          keyboardAppearance={mode}
          allowFontScaling={false}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontWeight, fontSize, color: colors.foreground },
            style,
          ]}
          {...inputProps}
        />
        {hasCounter && <CharacterCounter text={value} limit={maxCharacters} />}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger" style={styles.caption}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  pill: { borderRadius: radius.xl },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { paddingRight: spacing.md },
});
