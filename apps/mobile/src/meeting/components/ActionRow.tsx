import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/AppText';
import Icon, { type IconName } from '@/components/Icon';
import Tappable, { type TappableProps } from '@/components/Tappable';
import { space, type ColorName } from '@/theme/tokens';

interface Props extends TappableProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
}

export default function ActionRow({ icon, iconColor = 'label', label, ...rest }: Props): ReactElement {
  return (
    <Tappable {...rest} style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <AppText style={styles.label}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
