/**
 * Names the tables and what is written in them. After a release, any change to either takes a migration, the
 * next number, and a new sample from `npm run storage:sample`.
 */
export const STORAGE_FORMAT = 1;
