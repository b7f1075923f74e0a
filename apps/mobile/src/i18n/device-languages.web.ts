// expo-localization would also load the browser's number and calendar data, which slows start-up.
export const deviceLanguages: readonly string[] = navigator.languages;
