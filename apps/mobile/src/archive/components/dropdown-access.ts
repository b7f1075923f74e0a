import type { View } from 'react-native';

/** On a phone, the dropdown's own wrappers are already hidden from screen readers. */
export function tidyDropdownAround(_control: View | null, _label: string): void {}
