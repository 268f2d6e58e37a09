import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import type { Route } from '@recovery/contract';
import type * as z from 'zod/mini';
import { parseInput } from './parse';

const ROUTE = Symbol('route');

export const routeOf = (context: ExecutionContext): Route =>
  Reflect.getMetadata(ROUTE, context.getHandler());

/**
 * Parsing drops any field that the contract does not name, so none can leak.
 * This wraps the method because an interceptor is slow beside the rest of a read.
 */
const HeldTo =
  (schema: z.ZodMiniType) =>
  (_class: object, _name: string | symbol, method: PropertyDescriptor) => {
    const handle = method.value;
    const held = async function (this: unknown, ...input: unknown[]) {
      return schema.parse(await handle.apply(this, input));
    };
    // The method's name keys its rate limit, and its metadata holds its guards.
    method.value = Object.defineProperty(held, 'name', { value: handle.name });
    for (const key of Reflect.getMetadataKeys(handle)) {
      Reflect.defineMetadata(key, Reflect.getMetadata(key, handle), held);
    }
  };

/** Serves a route of the contract: its method, path, need of a token and shape of reply. */
export const Endpoint = (route: Route) =>
  applyDecorators(
    RequestMapping({ method: RequestMethod[route.method], path: route.path }),
    HttpCode(route.reply === 'none' ? 204 : 200),
    SetMetadata(ROUTE, route),
    ...(typeof route.reply === 'object' ? [HeldTo(route.reply)] : []),
  );

/** The request's `params`, `query` and `body`, parsed by the endpoint's route. */
export const Input = createParamDecorator((_data, context) =>
  parseInput(routeOf(context), context.switchToHttp().getRequest()),
);
