import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Tappable from '@/components/Tappable';
import { t } from '@/i18n/i18n';
import { themedStyles } from '@/theme/styles';
import { radii, shadows, space } from '@/theme/tokens';

interface Props {
  label: string;
  onPress: () => void;
  onDismiss: () => void;
}

/** Floats over the list's foot, which leaves room for it. */
export default function WayBack({ label, onPress, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Tappable testID="way-back" onPress={onPress} style={styles.button}>
        <Icon name="return-up-back" size={18} color="onPrimary" />
        <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </AppText>
      </Tappable>
      <IconButton icon="close" color="onPrimary" label={t('meeting:stayHere')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.lg },
  label: { flexShrink: 1 },
}));
