import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function KeywordScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
