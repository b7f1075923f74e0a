import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import Chip, { type ChipProps } from './Chip';

interface Props {
  chips: readonly (ChipProps & { id: string })[];
  /** Pads its ends as the page does, for a row that runs from edge to edge. */
  isInset?: boolean;
}

export default function ChipRow({ chips, isInset = false }: Props): ReactElement {
  return (
    <FlatList
      horizontal
      data={chips}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Chip {...item} />}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.content, isInset && styles.inset]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingVertical: space.xs },
  inset: { paddingHorizontal: space.lg },
});
