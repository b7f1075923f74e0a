import type { SourceFailure } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/AppText';
import FailureNote from '@/components/FailureNote';
import Loading from '@/components/Loading';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';

interface Props {
  /** False while only the tapped remark is known. */
  isKnown: boolean;
  failure: SourceFailure | null;
  onRetry: () => void;
}

export default function MeetingEnd({ isKnown, failure, onRetry }: Props): ReactElement {
  const { height } = useWindowDimensions();
  if (isKnown) {
    return (
      <AppText testID="meeting-end" variant="caption" color="muted" style={styles.end}>
        {t('meeting:end')}
      </AppText>
    );
  }
  // A screen's height, so that the tapped remark already stands where it will stay.
  return (
    <View style={[styles.unknown, { minHeight: height }]}>
      {failure ? <FailureNote failure={failure} onRetry={onRetry} /> : <Loading />}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { textAlign: 'center', paddingTop: space.lg, paddingBottom: space.xxl * 2 },
  unknown: { padding: space.lg },
});
