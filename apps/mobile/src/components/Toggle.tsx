import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useColors } from '@/theme/styles';
import { space } from '@/theme/tokens';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** For a switch with no words beside it. */
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

// In a browser the switch is a checkbox, which would take the keyboard's focus a second time.
const OUT_OF_REACH = Platform.OS === 'web' ? { inert: true } : {};

/** A switch is smaller than a thumb, so it is only the picture inside a full-size target. */
export default function Toggle({ label, isOn, onChange, icon, disabled, testID }: Props): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      {icon && <Icon name={icon} size={18} color={isOn ? 'current' : 'muted'} />}
      <View aria-hidden {...OUT_OF_REACH} style={styles.picture}>
        <Switch value={isOn} color={colors.current} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', gap: space.sm, alignItems: 'center', paddingHorizontal: space.xs },
  picture: { pointerEvents: 'none' },
});
