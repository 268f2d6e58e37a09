export type { HealthData, HealthFile } from './health-file';
export { parseHealthFile } from './parse-health-file';
