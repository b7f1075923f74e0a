import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export default function IconButton({ icon, label, color, style, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
