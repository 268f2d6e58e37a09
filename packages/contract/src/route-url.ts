import type { Route } from './routes';

type Fields = Record<string, string | undefined>;

/** The path and query string of a call, with every value escaped. */
export function routeUrl(route: Route, input: { params?: Fields; query?: Fields } = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const pairs = Object.entries(input.query ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
