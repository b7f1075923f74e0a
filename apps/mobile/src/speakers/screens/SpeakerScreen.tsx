import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function SpeakerScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
