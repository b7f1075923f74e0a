/** Calls back when another copy of the app writes a key. A phone runs only one. */
export function onWrittenElsewhere(_key: string, _listener: () => void): void {}
