import { expect, it } from 'vitest';
import { commandSettings } from './command-settings';

it('puts an option before its variable', () => {
  const settings = commandSettings({ data: 'mine' }, { DATA_DIR: 'other', PORT: '9000' });
  expect(settings).toMatchObject({ DATA_DIR: 'mine', PORT: 9000 });
});

it('never writes to Postgres when a folder was named', () => {
  const environment = { DATABASE_URL: 'postgres://localhost/live' };
  expect(() => commandSettings({ data: 'scratch' }, environment)).toThrow(/Use only one/);
});
