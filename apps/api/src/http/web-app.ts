import { extname } from 'node:path';
import { routes } from '@recovery/contract';
import type { Request, RequestHandler } from 'express';
import sirv from 'sirv';

const rootOf = (path: string) => path.split('/')[1];
const apiRoots = new Set(Object.values(routes).map((route) => rootOf(route.path)));

/** Expo puts a hash of the content in the name of every script and asset. */
const contentHash = /[.-][0-9a-f]{32}[.@]/;

const isApiPath = (path: string) => apiRoots.has(rootOf(path));

/** A missing script must be a 404, never the page under a script's name. */
const wantsPage = ({ path, headers }: Request) =>
  extname(path) === '' || !!headers.accept?.includes('text/html');

/** Serves the exported web app, precompressed, and its page for any of the app's own routes. */
export function webApp(directory: string): RequestHandler {
  const serve = sirv(directory, {
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, path) {
      const lasting = contentHash.test(path);
      response.setHeader(
        'Cache-Control',
        lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('Permissions-Policy', 'camera=(self), microphone=(), geolocation=()');
    },
  });
  return (request, response, next) => {
    const reads = request.method === 'GET' || request.method === 'HEAD';
    if (!reads || isApiPath(request.path)) return next();
    serve(request, response, () => {
      if (!wantsPage(request)) return next();
      request.url = '/';
      serve(request, response, next);
    });
  };
}
