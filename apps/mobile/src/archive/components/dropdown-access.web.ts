import type { View } from 'react-native';

/** The dropdown wraps each control in tab stops with no role, and gives its dialog no name. It has no props for either. */
export function tidyDropdownAround(control: View | null, label: string): void {
  const element = control as unknown as HTMLElement | null;
  const dialog = element?.closest('[aria-modal]');
  dialog?.setAttribute('aria-label', label);
  const wrappers = dialog?.querySelectorAll('[tabindex="0"]:not([role])') ?? [element?.parentElement];
  wrappers.forEach((wrapper) => wrapper?.removeAttribute('tabindex'));
}
