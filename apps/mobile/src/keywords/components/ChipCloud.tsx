import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip, { type ChipProps } from '@/components/Chip';
import { space } from '@/theme/tokens';

/** Chips that wrap, for when all of them should be in view. */
export default function ChipCloud({ chips }: { chips: readonly ChipProps[] }): ReactElement {
  return (
    <View style={styles.cloud}>
      {chips.map((chip) => (
        <View key={chip.label} style={styles.chip}>
          <Chip {...chip} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cloud: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { maxWidth: '100%' },
});
