import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function KeywordsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
