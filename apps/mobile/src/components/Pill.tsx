import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';
import AppText from './AppText';

const TONES = {
  quiet: { fill: 'quiet', ink: 'label' },
  current: { fill: 'current', ink: 'onCurrent' },
  teal: { fill: 'tealFill', ink: 'teal' },
  notice: { fill: 'hit', ink: 'heading' },
} as const;

interface Props {
  label: string;
  tone?: keyof typeof TONES;
  testID?: string;
}

/** A short status or count. It cannot be tapped. */
export default function Pill({ label, tone = 'quiet', testID }: Props): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View testID={testID} style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      <AppText variant="captionBold" color={ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, paddingHorizontal: space.sm + 2, paddingVertical: 2, flexShrink: 1 },
});
