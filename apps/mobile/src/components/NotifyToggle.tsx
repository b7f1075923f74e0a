import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { setNotify } from '@/store/follows';

interface Props {
  follow: { id: string; notify: boolean };
  /** Of the speaker or keyword, for the label. */
  name: string;
}

export default function NotifyToggle({ follow, name }: Props): ReactElement {
  return (
    <Switch
      testID="notify-toggle"
      aria-label={name}
      value={follow.notify}
      onValueChange={(notify) => void setNotify(follow.id, notify)}
    />
  );
}
