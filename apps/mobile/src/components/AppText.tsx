import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '@/theme/styles';
import { textStyles, type ColorName } from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  ref?: Ref<Text>;
}

export default function AppText({
  variant = 'body',
  color = 'body',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const colors = useColors();
  return <Text {...rest} style={[styles[variant], { color: colors[color] }, style]} />;
}

const styles = StyleSheet.create(textStyles);
