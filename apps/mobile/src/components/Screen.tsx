import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n/i18n';
import { MAX_CONTENT_WIDTH, space, TOUCH_TARGET } from '@/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

interface Props {
  /** A tab's first screen has a title. Any other has a way back in its place. */
  title?: string;
  /** Buttons at the right of the top row. */
  actions?: ReactNode;
  children: ReactNode;
}

export default function Screen({ title, actions, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <View style={styles.top}>
        {title ? (
          <AppText role="heading" variant="title" color="heading" style={styles.title}>
            {title}
          </AppText>
        ) : (
          <Tappable aria-label={t('back')} onPress={navigation.goBack} style={styles.back}>
            <Icon name="arrow-back" size={20} />
            <AppText variant="label" color="heading" maxFontSizeMultiplier={1.4}>
              {t('back')}
            </AppText>
          </Tappable>
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET + space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flexShrink: 1 },
  back: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexShrink: 1,
    marginLeft: 'auto',
  },
});
