import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { useColors } from '@/theme/styles';
import type { ColorName } from '@/theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds it carries the label. */
export default function Icon({ name, size = 22, color = 'heading' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
