import type { SourceFailure } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '@/components/Button';
import Note from '@/components/Note';
import { formatFailure } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { themedStyles } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';
import type { Absence } from './rows';

interface Props {
  absence: Absence;
  failure: SourceFailure | null;
  onRetry: () => void;
}

/** The outline of a bubble while its page loads, or a note of what could not be loaded. */
export default function AbsentRow({ absence, failure, onRetry }: Props): ReactElement {
  const styles = useStyles();
  const { speechOrder, lastOrder } = absence;
  if (!failure)
    return <View testID="awaited" style={[styles.awaited, speechOrder % 2 === 0 && styles.right]} />;
  const from = Math.max(1, speechOrder);
  const what =
    lastOrder === 0
      ? t('meeting:missingOpening')
      : from === lastOrder
        ? t('meeting:missingRemark', { from })
        : t('meeting:missingRemarks', { from, to: lastOrder });
  return (
    <Note
      testID="missing-remarks"
      tone={failure === 'offline' ? 'info' : 'error'}
      text={`${what} ${formatFailure(failure)}`}
      style={styles.note}
    >
      {failure !== 'offline' && <Button look="link" label={t('retry')} onPress={onRetry} />}
    </Note>
  );
}

const useStyles = themedStyles((colors) => ({
  awaited: {
    width: '72%',
    height: 184,
    marginHorizontal: space.md,
    marginVertical: space.sm,
    borderRadius: radii.form,
    backgroundColor: colors.border,
    opacity: 0.5,
  },
  right: { alignSelf: 'flex-end' },
  note: { margin: space.lg },
}));
