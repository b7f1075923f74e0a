import type { Meeting } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import { formatDay, formatHouse, formatIssue, joinDetails } from '@/i18n/format';
import { space } from '@/theme/tokens';

/** `isCompact` is for a header, which must leave the screen to the minutes at any text size. */
export default function MeetingTitle({
  meeting,
  isCompact = false,
}: {
  meeting: Meeting;
  isCompact?: boolean;
}): ReactElement {
  const limits = isCompact && { numberOfLines: 2, maxFontSizeMultiplier: 1.4 };
  return (
    <View style={isCompact && styles.header}>
      <AppText role={isCompact ? 'heading' : undefined} variant="heading" color="heading" {...limits}>
        {meeting.meetingName}
      </AppText>
      <AppText variant="caption" color="muted" {...limits}>
        {joinDetails(formatHouse(meeting.house), formatIssue(meeting.issue), formatDay(meeting.date))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg } });
