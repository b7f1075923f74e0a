import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import { space } from '@/theme/tokens';

interface Props {
  title: string;
  text: string;
  /** A control or a figure, beside the title. */
  children?: ReactNode;
}

export default function SettingRow({ title, text, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.top}>
        <AppText variant="label" color="heading" style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
      <AppText variant="detail" color="label">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
