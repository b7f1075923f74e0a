import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/styles';
import { radii } from '@/theme/tokens';

/** Decoration for a figure that is given in words beside it. */
export default function ProgressLine({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { width: `${Math.round(progress * 100)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 3, borderRadius: radii.bar, backgroundColor: colors.border },
  done: { height: '100%', borderRadius: radii.bar, backgroundColor: colors.current },
}));
