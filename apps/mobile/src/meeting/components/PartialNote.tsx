import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Note from '@/components/Note';
import { t } from '@/i18n/i18n';

export default function PartialNote({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <Note testID="partial-note" text={t('meeting:partial')} style={style} />;
}
