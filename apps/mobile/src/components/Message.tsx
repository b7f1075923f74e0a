import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or failed state. */
export default function Message({ icon, title, hint, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.tile}>
        <Icon name={icon} size={32} color="teal" />
      </View>
      <AppText variant="heading" color="heading" style={styles.text}>
        {title}
      </AppText>
      {!!hint && (
        <AppText variant="excerpt" color="muted" style={styles.text}>
          {hint}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  tile: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tealFill,
  },
  text: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, gap: space.md, marginTop: space.md },
}));
