export * from './dates';
export * from '@recovery/core/format';
