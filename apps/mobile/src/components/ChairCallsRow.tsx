import type { Remark } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay, formatMeeting, joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { themedStyles } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Pill from './Pill';
import Tappable from './Tappable';

interface Props {
  remark: Remark;
  count: number;
  isUnread: boolean;
  onUnfold: () => void;
}

export default function ChairCallsRow({ remark, count, isUnread, onUnfold }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable testID={`calls-${remark.speechId}`} aria-expanded={false} onPress={onUnfold} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="detailBold" color="label">
          {t('chairCalls', { name: remark.speaker, count })}
        </AppText>
        <AppText variant="caption" color="label">
          {joinDetails(formatDay(remark.date), formatMeeting(remark))}
        </AppText>
      </View>
      {isUnread && <Pill tone="current" label={t('new')} />}
      <Icon name="chevron-down" size={18} color="label" />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.quiet,
  },
  text: { flex: 1 },
}));
