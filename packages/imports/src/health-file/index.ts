export { type HealthData, type HealthFile, toHealthFile } from './health-file';
export { parseHealthFile } from './parse-health-file';
