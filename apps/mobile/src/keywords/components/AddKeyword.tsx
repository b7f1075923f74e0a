import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Note from '@/components/Note';
import Pill from '@/components/Pill';
import TextField from '@/components/TextField';
import { t } from '@/i18n/i18n';
import { keywordProblem, useFollows } from '@/store/follows';
import { space } from '@/theme/tokens';
import { useKeywordDraft } from '../hooks/useKeywordDraft';
import { formatProblem } from '../labels';
import KeywordPreview from './KeywordPreview';
import StarterThemes from './StarterThemes';

export default function AddKeyword(): ReactElement {
  const draft = useKeywordDraft();
  const { items } = draft;
  const term = items.length === 1 ? items[0] : undefined;
  const problem = useFollows((follows) => (term ? keywordProblem(follows, term) : null));
  // A duplicate may be the start of a longer keyword, so it is named only on adding.
  const warning = problem === 'too-long' ? formatProblem(problem, draft.typed) : null;
  return (
    <View style={styles.stack}>
      <TextField
        testID="keyword-input"
        label={t('keywords:field')}
        placeholder={t('keywords:placeholder')}
        hint={t('keywords:fieldHint')}
        error={draft.error ?? warning}
        value={draft.typed}
        onChangeText={draft.type}
        onSubmitEditing={draft.submit}
        returnKeyType="done"
      >
        <Button testID="keyword-add" label={t('keywords:add')} onPress={draft.submit} />
      </TextField>
      {items.length === 0 && <StarterThemes onPick={draft.pick} />}
      {items.length > 1 && (
        <Card kind="form" style={styles.stack}>
          <Note text={t('keywords:list')} />
          <View style={styles.items}>
            {items.map((item) => (
              <Pill key={item} label={item} />
            ))}
          </View>
          <Button label={t('keywords:splitList', { count: items.length })} onPress={draft.followItems} />
          <Button look="quiet" label={t('keywords:keepPhrase')} onPress={draft.followPhrase} />
        </Card>
      )}
      {!!term && problem !== 'too-long' && problem !== 'duplicate' && (
        <KeywordPreview term={term} otherWordings={draft.otherWordings} onToggle={draft.toggleWording} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
