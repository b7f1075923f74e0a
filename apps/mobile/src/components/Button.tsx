import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useColors } from '@/theme/styles';
import { radii, space, textStyles, TOUCH_TARGET } from '@/theme/tokens';
import type { IconName } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  /** Navy, grey, or blue words alone. */
  look?: 'main' | 'quiet' | 'link';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export default function Button({ label, look = 'main', style, ...rest }: Props): ReactElement {
  const colors = useColors();
  return (
    <PaperButton
      {...rest}
      accessibilityLabel={label}
      mode={look === 'link' ? 'text' : 'contained'}
      buttonColor={{ main: colors.primary, quiet: colors.border, link: undefined }[look]}
      textColor={{ main: colors.onPrimary, quiet: colors.heading, link: colors.current }[look]}
      compact={look === 'link'}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={look === 'link' ? styles.linkLabel : styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.card, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  label: textStyles.heading,
  linkLabel: { ...textStyles.label, marginHorizontal: space.sm },
});
