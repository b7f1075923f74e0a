import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';
import AppText from './AppText';

export default function SectionLabel({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.bar} />
      <AppText role="heading" variant="label" color="heading" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.md,
    marginBottom: space.sm,
  },
  bar: { width: 4, height: 18, borderRadius: radii.bar, backgroundColor: colors.sectionBar },
  text: { flexShrink: 1, letterSpacing: 0.6 },
}));
