import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldBox } from '@/components/form/FieldBox';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { inputTextStyle, spacing, useTheme } from '@/theme';
import { CODE_LENGTH, parseCode } from '@/validators/signIn';

interface CodeInputProps {
  code: string;
  onChange(code: string): void;
  hasError: boolean;
}

/** One box for each digit, under a single input, so that paste and autofill deliver whole codes. */
export function CodeInput({ code, onChange, hasError }: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={styles.box}>
            <FieldBox hasError={hasError} isFocused={isFocused && index === code.length}>
              <Text variant="figure" align="center" isTabular style={styles.digit}>
                {code[index]}
              </Text>
            </FieldBox>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextInput
        aria-label={t('signIn.code.label')}
        value={code}
        onChangeText={(text) => onChange(parseCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1 },
  digit: { flex: 1 },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { ...inputTextStyle, opacity: 0.02 },
});
