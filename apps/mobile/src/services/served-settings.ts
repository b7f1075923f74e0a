/** Settings that the page was served with. A phone has only those of its build. */
export const servedSettings: unknown = {};
