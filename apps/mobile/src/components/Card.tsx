import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/theme/styles';
import { radii, shadows, space } from '@/theme/tokens';

interface Props extends ViewProps {
  kind?: 'feed' | 'header' | 'inner' | 'form';
}

export default function Card({ kind = 'feed', style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles[kind], style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: space.md },
  feed: { boxShadow: shadows.card },
  header: { boxShadow: shadows.header, padding: space.lg },
  inner: { boxShadow: shadows.inner, borderRadius: radii.inner },
  form: { boxShadow: shadows.form, borderRadius: radii.form, padding: space.lg },
}));
