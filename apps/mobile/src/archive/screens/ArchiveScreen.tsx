import type { ReactElement } from 'react';
import Screen from '@/components/Screen';

export default function ArchiveScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
