import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '@/theme/styles';
import { radii, space, TOUCH_TARGET } from '@/theme/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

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

const LOOKS = {
  main: { fill: 'primary', ink: 'onPrimary' },
  quiet: { fill: 'border', ink: 'heading' },
  link: { fill: null, ink: 'current' },
} as const;

/** Paper's own Button cuts its label to one line, which enlarged text outgrows. */
export default function Button({ label, look = 'main', icon, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const { fill } = LOOKS[look];
  const ink = rest.disabled ? 'muted' : LOOKS[look].ink;
  return (
    <TouchableRipple
      {...rest}
      borderless
      accessibilityRole="button"
      accessibilityLabel={label}
      rippleColor={`${colors[ink]}33`}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[rest.disabled ? 'quiet' : fill] }],
        style,
      ]}
    >
      <>
        {icon && <Icon name={icon} size={fill ? 18 : 16} color={ink} />}
        <AppText variant={fill ? 'heading' : 'label'} color={ink} style={styles.label}>
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    padding: space.sm,
    borderRadius: radii.card,
  },
  filled: { paddingHorizontal: space.xl },
  label: { flexShrink: 1, textAlign: 'center' },
});
