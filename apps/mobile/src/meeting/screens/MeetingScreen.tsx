import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function MeetingScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
