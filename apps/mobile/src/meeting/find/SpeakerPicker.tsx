import { isFrontMatter, type Remark } from '@parliament/minutes';
import uniq from 'lodash/uniq.js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/Chip';
import Sheet from '@/components/Sheet';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';

interface Props {
  remarks: readonly Remark[];
  chosen: string | null;
  onChoose: (speaker: string | null) => void;
  onClose: () => void;
}

/** Everyone who speaks, in order of their first remark. */
export default function SpeakerPicker({ remarks, chosen, onChoose, onClose }: Props): ReactElement {
  const speakers = uniq(remarks.filter((remark) => !isFrontMatter(remark)).map(({ speaker }) => speaker));
  return (
    <Sheet testID="speaker-picker" title={t('meeting:filterBySpeaker')} onClose={onClose}>
      <View style={styles.chips}>
        {[null, ...speakers].map((speaker) => (
          <Chip
            key={speaker}
            label={speaker ?? t('meeting:anySpeaker')}
            isSelected={speaker === chosen}
            onPress={() => onChoose(speaker)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
