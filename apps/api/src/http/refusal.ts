import { ERROR_STATUS, type ErrorCode } from '@recovery/contract';

/** Thrown anywhere in a request to answer it with the API's one error shape. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
  }
}

export const notSignedIn = () =>
  new Refusal('not_signed_in', 'Your session has ended. Sign in again.');

export const noSuchRoute = () => new Refusal('not_found', 'There is nothing at this address.');
