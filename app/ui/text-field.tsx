import { groupDigits } from '@vanity/core/locales/format';
import { parseAmount } from '@vanity/core/rules/money';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTranslator } from '../state/preferences.ts';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTROL_RADIUS, FONTS, usePalette } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  hidesLabel?: boolean;
  hint?: string;
  refusal?: Refusal | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For numbers, codes and addresses, whose character order is the same in both languages. */
  isLeftToRight?: boolean;
}

export function FieldError({ refusal }: { refusal: Refusal | null | undefined }) {
  const { describeRefusal } = useTranslator();
  const text = refusal && describeRefusal(refusal);
  useAnnouncement(text);
  return text ? (
    <Text variant="caption" color="urgent" role="alert">
      {text}
    </Text>
  ) : null;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  refusal,
  leading,
  trailing,
  isLeftToRight,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const { isRightToLeft } = useTranslator();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? palette.primary : palette.inputLine;
  return (
    <Column gap={4}>
      {!hidesLabel && (
        <Text variant="caption" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.frame,
          !trailing && styles.endPadding,
          {
            backgroundColor: palette[inputProps.readOnly ? 'quietBackground' : 'surface'],
            borderColor: refusal ? palette.urgent : focusColor,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.quiet}
          autoCorrect={!isLeftToRight}
          {...inputProps}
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
            { color: palette.text, textAlign: isRightToLeft ? 'right' : 'left' },
            // A placeholder is a sentence in the app's language, whatever the direction of the value.
            inputProps.value
              ? isLeftToRight && styles.leftToRight
              : isRightToLeft && styles.rightToLeft,
            style,
          ]}
        />
        {trailing}
      </Row>
      <FieldError refusal={refusal} />
      {hint && !refusal ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

export function AmountField(props: TextFieldProps) {
  const { translate } = useTranslator();
  function groupTypedDigits() {
    const amount = parseAmount(props.value ?? '');
    if (isRefusal(amount) || props.refusal || groupDigits(amount) === props.value) return;
    props.onChangeText?.(groupDigits(amount));
  }
  return (
    <TextField
      inputMode="decimal"
      isLeftToRight
      leading={
        <Text color="quiet" style={styles.currency}>
          {translate('common.currency')}
        </Text>
      }
      onBlur={groupTypedDigits}
      {...props}
    />
  );
}

export function NoteField(props: TextFieldProps) {
  // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
  return (
    <TextField
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      style={styles.note}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 50, paddingStart: 14, borderRadius: CONTROL_RADIUS, borderWidth: 1 },
  endPadding: { paddingEnd: 14 },
  // The frame's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  leftToRight: { writingDirection: 'ltr' },
  rightToLeft: { writingDirection: 'rtl' },
  currency: { flexShrink: 0 },
  note: { minHeight: 84 },
});
