import type { Request } from 'express';

export const bearerToken = (request: Request): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
