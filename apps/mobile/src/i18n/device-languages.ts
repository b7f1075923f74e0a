import { getLocales } from 'expo-localization';

/** Language tags, the most wanted first. */
export const deviceLanguages: readonly string[] = getLocales().map(({ languageTag }) => languageTag);
