import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useColors } from '@/theme/styles';
import { fonts, radii, space, TOUCH_TARGET } from '@/theme/tokens';
import AppText from './AppText';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose purpose is plain. A screen reader still hears the label. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** A button beside the field. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="label">
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={colors.muted}
          {...rest}
          style={[styles.input, !!error && styles.invalid, rest.editable === false && styles.disabled]}
        />
        {children}
      </View>
      {!!error && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    color: colors.body,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  invalid: { borderColor: colors.error },
  disabled: { backgroundColor: colors.quiet, color: colors.label },
}));
