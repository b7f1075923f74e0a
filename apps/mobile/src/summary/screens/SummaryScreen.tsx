import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function SummaryScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
