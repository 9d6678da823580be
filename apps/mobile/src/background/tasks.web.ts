// A browser has no background tasks to define.
export {};
