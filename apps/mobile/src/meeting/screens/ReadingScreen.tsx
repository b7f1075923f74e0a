import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function ReadingScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
