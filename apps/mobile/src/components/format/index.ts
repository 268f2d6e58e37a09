export * from './dates';
export * from '@recovery/core/format';
export * from './clock-change';
