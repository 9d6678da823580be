/** A closed page runs nothing, and an open one syncs by itself. */
export const setPeriodicSync = (_on: boolean): Promise<void> => Promise.resolve();
