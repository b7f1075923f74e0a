import { isChair, type Remark } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import Pill from '@/components/Pill';
import Tappable from '@/components/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatAffiliation, joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space, TOUCH_TARGET } from '@/theme/tokens';

interface Props {
  remark: Remark;
  isTarget: boolean;
  onActions: (remark: Remark) => void;
}

export default function SpeakerLine({ remark, isTarget, onActions }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { speaker: name } = remark;
  const isNote = isChair(remark);
  const affiliation = isNote ? null : formatAffiliation(remark);
  return (
    <View style={[styles.line, isNote && styles.centred]}>
      <Tappable
        testID="speaker-name"
        accessibilityHint={t('meeting:opensProfile')}
        onPress={() => navigation.push('Speaker', { name })}
        onLongPress={() => onActions(remark)}
        style={styles.who}
      >
        <View style={styles.name}>
          <AppText variant={isNote ? 'captionBold' : 'label'} color={isNote ? 'label' : 'heading'}>
            {isNote ? joinDetails(remark.role, name) : name}
          </AppText>
          {isTarget && <Pill testID="target" tone="current" label={t('meeting:thisRemark')} />}
        </View>
        {!!affiliation && (
          <AppText variant="caption" color="label">
            {affiliation}
          </AppText>
        )}
      </Tappable>
      <IconButton
        testID="remark-actions"
        icon="ellipsis-horizontal"
        color="muted"
        label={t('meeting:actionsFor', { name })}
        onPress={() => onActions(remark)}
        style={styles.actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  // As much room on the left as the button takes on the right.
  centred: { justifyContent: 'center', paddingLeft: TOUCH_TARGET - space.sm },
  who: { flexShrink: 1, paddingVertical: space.xs },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  actions: { marginRight: -space.sm },
});
