import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '@/i18n/i18n';
import { useColors } from '@/theme/styles';
import { space } from '@/theme/tokens';
import AppText from './AppText';

export default function Loading({ label = t('loading') }: { label?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-label={label} color={useColors().teal} />
      <AppText variant="detail" color="muted" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  text: { flexShrink: 1 },
});
