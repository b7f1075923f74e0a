import type { Meeting } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDay, formatHouse, formatIssue, joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';

export default function MeetingRow({ meeting }: { meeting: Meeting }): ReactElement {
  const navigation = useAppNavigation();
  const { issueId, house, meetingName, issue, session, date } = meeting;
  return (
    <Tappable
      testID={`meeting-${issueId}`}
      onPress={() => navigation.push('Meeting', { issueId })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="captionBold" color="teal">
            {formatDay(date)}
          </AppText>
          <AppText variant="heading" color="heading">
            {meetingName}
          </AppText>
          <AppText variant="detail" color="muted">
            {joinDetails(formatHouse(house), t('session', { number: session }), formatIssue(issue))}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, marginVertical: space.sm - 2 },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
