import { MAX_KEYWORD_LENGTH, tidyTerm } from '@parliament/minutes';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import ChipRow from '@/components/ChipRow';
import IconButton from '@/components/IconButton';
import TextField from '@/components/TextField';
import { t } from '@/i18n/i18n';
import { useFollows, wordingProblem, wordingsOf } from '@/store/follows';
import { useIsOnline } from '@/store/network';
import { space } from '@/theme/tokens';

interface Props {
  /** The chosen theme's wordings, its name first. None stands for all remarks. */
  wordings: readonly string[];
  onChange: (wordings: string[]) => void;
}

export default function ThemeFilter({ wordings, onChange }: Props): ReactElement {
  const keywords = useFollows((follows) => follows.keywords);
  const isOnline = useIsOnline();
  const [typed, setTyped] = useState('');
  const problem = wordingProblem(typed);

  function search(): void {
    if (problem === 'too-long') return;
    Keyboard.dismiss();
    onChange(problem ? [] : [tidyTerm(typed)]);
  }

  const chips = [[], ...keywords.map(wordingsOf)].map((theme) => ({
    id: theme[0] ?? '',
    testID: `theme-${theme[0] ?? 'all'}`,
    label: theme[0] ?? t('speakers:allRemarks'),
    isSelected: theme.join('\n') === wordings.join('\n'),
    onPress() {
      setTyped('');
      onChange(theme);
    },
  }));

  return (
    <View style={styles.filter}>
      <View style={styles.inset}>
        <TextField
          testID="theme-input"
          isLabelHidden
          label={t('speakers:themeField')}
          placeholder={t('speakers:themeField')}
          enterKeyHint="search"
          editable={isOnline}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            if (!text) onChange([]);
          }}
          onSubmitEditing={search}
          hint={isOnline ? undefined : t('searchOffline')}
          error={problem === 'too-long' ? t('speakers:themeTooLong', { most: MAX_KEYWORD_LENGTH }) : null}
        >
          <IconButton icon="search" label={t('search')} disabled={!isOnline} onPress={search} />
        </TextField>
      </View>
      {(keywords.length > 0 || wordings.length > 0) && <ChipRow isInset chips={chips} />}
      {wordings.length > 0 && (
        <AppText variant="caption" color="muted" style={styles.inset}>
          {t('speakers:themeScope')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filter: { gap: space.xs }, inset: { paddingHorizontal: space.lg } });
