export const SCENARIO_STORAGE_KEY = 'tulay-scenario';
export const SEED_STORAGE_KEY = 'tulay-seed-sql';
