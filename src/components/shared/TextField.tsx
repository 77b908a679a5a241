import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { t } from '../../i18n';
import {
  applyOpacity,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
} from '../../theme';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Field, type FieldLayoutProps } from './Field';
import { IsInputTextVisibleContext } from './Highlight';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends
    Omit<BaseTextInputProps, 'style' | 'children' | 'secureTextEntry'>,
    Omit<FieldLayoutProps, 'children'> {
  /** Monospace, without autocorrection or capitalization: for code, URLs and keys. */
  isMono?: boolean;
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
  /** Draws the error border, where an enclosing `Field` shows the message. */
  isInvalid?: boolean;
  icon?: LucideIcon;
  /** Shown inside the border after the text, such as a plain `IconButton`. */
  trailing?: ReactNode;
  /**
   * The text of `value` split into strings and `Highlight`s, drawn behind the input.
   * Pass them from the first render: they make the input wrap instead of scroll.
   */
  children?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isMono = false,
  isSecure = false,
  isInvalid = Boolean(error),
  icon: Icon,
  trailing,
  children,
  style,
  multiline = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasSpans = children !== undefined;
  const isVerbatim = isMono || isSecure;
  const focusColor = isFocused ? colors.primary : colors.border;
  const invisibleStyle = { color: applyOpacity(colors.text, 0) };
  // The focused input draws its own text. Spans would lag behind each keystroke,
  // hide the keyboard's composing underline, and could drift from the caret.
  const isInputTextVisible = isFocused || !hasSpans;
  const textStyle = [
    styles.text,
    isMono && styles.mono,
    multiline && styles.multiline,
    { color: colors.text },
  ];

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.input,
            borderColor: isInvalid ? colors.error : focusColor,
          },
        ]}
      >
        {Icon && (
          <View style={styles.icon}>
            <Icon size={18} color={colors.muted} />
          </View>
        )}
        <View style={styles.inputContainer}>
          {hasSpans && (
            <Text
              aria-hidden
              textBreakStrategy="simple"
              style={[textStyle, isInputTextVisible && invisibleStyle]}
            >
              {/* An invisible copy reserves the height of a placeholder that wraps. */}
              {inputProps.value === '' ? (
                <Text style={invisibleStyle}>{inputProps.placeholder}</Text>
              ) : (
                <IsInputTextVisibleContext value={isInputTextVisible}>
                  {children}
                </IsInputTextVisibleContext>
              )}
              {/* Gives an empty last line its height. */}
              {'\u200B'}
            </Text>
          )}
          <BaseTextInput
            aria-label={label}
            autoCapitalize={isVerbatim ? 'none' : 'sentences'}
            autoCorrect={!isVerbatim}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            selectionColor={applyOpacity(colors.primary, 0.35)}
            placeholderTextColor={colors.muted}
            secureTextEntry={isSecure && !isRevealed}
            submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
            textBreakStrategy="simple"
            {...inputProps}
            multiline={multiline || hasSpans}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              textStyle,
              styles.input,
              (multiline || hasSpans) && styles.topAligned,
              hasSpans && StyleSheet.absoluteFill,
              !isInputTextVisible && invisibleStyle,
            ]}
          />
        </View>
        {isSecure && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t('common.hideSecret') : t('common.showSecret')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  icon: { paddingLeft: spacing.md },
  inputContainer: { flex: 1 },
  text: {
    ...typography.body,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    includeFontPadding: false,
  },
  mono: { ...typography.mono, fontSize: 13, lineHeight: 20 },
  multiline: { minHeight: 88 },
  // The frame's border indicates focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  topAligned: { textAlignVertical: 'top' },
});
