import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/styles';
import AppText from './AppText';

/** The same grey for everyone: no person or party has a colour. */
export default function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 4, backgroundColor: useColors().quiet };
  return (
    <View testID="avatar" aria-hidden style={[styles.avatar, shape]}>
      <AppText
        variant="heading"
        color="label"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {[...name][0]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
