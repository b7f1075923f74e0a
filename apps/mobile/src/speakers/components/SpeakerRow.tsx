import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Card from '@/components/Card';
import Pill from '@/components/Pill';
import Tappable from '@/components/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatAffiliation, formatDay, formatHouse, joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';
import { useTappedSpeaker, type Person } from '../person';
import SpeakerStar from './SpeakerStar';

interface Props {
  person: Person;
  unreadCount?: number;
  /** False when later years were left out of the search. */
  isLatest?: boolean;
}

export default function SpeakerRow({ person, unreadCount = 0, isLatest = true }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { speaker, speakerReading, houses, date } = person;
  const affiliation = formatAffiliation(person);
  const lastSeen = joinDetails(
    ...houses.map(formatHouse),
    date && t(isLatest ? 'speakers:lastSpoke' : 'speakers:spoke', { date: formatDay(date) }),
  );

  function open(): void {
    useTappedSpeaker.setState({ match: date && isLatest ? { ...person, date } : undefined });
    navigation.push('Speaker', { name: speaker });
  }

  return (
    <Card testID={`speaker-${speaker}`} style={styles.card}>
      <Tappable accessibilityHint={t('speakers:openProfile')} onPress={open} style={styles.person}>
        <Avatar name={speaker} size={48} />
        <View style={styles.text}>
          <View style={styles.name}>
            <AppText variant="heading" color="heading">
              {speaker}
            </AppText>
            {!!speakerReading && (
              <AppText variant="caption" color="muted">
                {speakerReading}
              </AppText>
            )}
            {unreadCount > 0 && <Pill tone="current" label={t('unreadCount', { count: unreadCount })} />}
          </View>
          {!!affiliation && (
            <AppText variant="detail" color="excerpt" numberOfLines={3}>
              {affiliation}
            </AppText>
          )}
          {!!lastSeen && (
            <AppText variant="caption" color="muted">
              {lastSeen}
            </AppText>
          )}
        </View>
      </Tappable>
      <SpeakerStar person={person} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginVertical: space.sm - 2,
    paddingRight: space.xs,
  },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
