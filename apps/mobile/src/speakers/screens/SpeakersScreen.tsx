import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function SpeakersScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
