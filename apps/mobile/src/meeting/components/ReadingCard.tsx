import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import IconButton from '@/components/IconButton';
import Pill from '@/components/Pill';
import Tappable from '@/components/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n/i18n';
import { showToast } from '@/services/toast';
import { pageCountOf, storedPageNumbers } from '@/store/meetings';
import { removeReading, restoreReading, type Reading } from '@/store/readings';
import { space } from '@/theme/tokens';
import { useDownloads } from '../downloads';
import KeepToggle from './KeepToggle';
import MeetingTitle from './MeetingTitle';
import ProgressLine from './ProgressLine';

async function removeWithUndo(reading: Reading): Promise<void> {
  if (await removeReading(reading.meeting.issueId))
    showToast(t('meeting:removed'), { label: t('undo'), onPress: () => void restoreReading(reading) });
}

function progressLabel({ place, progress }: Reading): string {
  if (!place) return t('meeting:notStarted');
  return progress === 1
    ? t('meeting:finished')
    : t('meeting:readShare', { percent: Math.floor(progress * 100) });
}

function storedLabel(share: number, isDownloading: boolean): string {
  if (share >= 1) return t('meeting:storedWhole');
  const percent = Math.floor(share * 100);
  if (isDownloading) return t('meeting:loadingShare', { percent });
  return share === 0 ? t('meeting:storedNone') : t('meeting:storedShare', { percent });
}

export default function ReadingCard({
  reading,
  storedKeys,
}: {
  reading: Reading;
  storedKeys: readonly string[];
}): ReactElement {
  const navigation = useAppNavigation();
  const { meeting, total, progress } = reading;
  const { issueId } = meeting;
  const isDownloading = useDownloads((downloads) => !!downloads[issueId]);
  const pageCount = pageCountOf(total);
  const share = storedPageNumbers(storedKeys, issueId).filter((page) => page < pageCount).length / pageCount;
  return (
    <Card style={styles.card}>
      <Tappable
        testID={`reading-${issueId}`}
        onPress={() => navigation.push('Meeting', { issueId })}
        style={styles.content}
      >
        <MeetingTitle meeting={meeting} />
        <ProgressLine progress={progress} />
        <View style={styles.row}>
          <AppText variant="detailBold" color="label">
            {progressLabel(reading)}
          </AppText>
          <Pill tone={share >= 1 ? 'teal' : 'quiet'} label={storedLabel(share, isDownloading)} />
        </View>
      </Tappable>
      <View style={styles.row}>
        <KeepToggle issueId={issueId} />
        <IconButton
          testID="reading-remove"
          icon="trash-outline"
          color="muted"
          label={t('meeting:remove', { name: meeting.meetingName })}
          onPress={() => void removeWithUndo(reading)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: space.sm, paddingBottom: 0 },
  content: { gap: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
