import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** In a browser the other tabs stay under the current one, where a keyboard would still reach them. */
export default function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps a list's size and so its place.
  hidden: { visibility: 'hidden' } as ViewStyle,
});
