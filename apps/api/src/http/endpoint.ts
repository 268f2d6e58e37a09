import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  UseInterceptors,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Route } from '@recovery/contract';
import { map } from 'rxjs';
import type * as z from 'zod/mini';
import { parseInput } from './parse';

const ROUTE = Symbol('route');

export const routeOf = (context: ExecutionContext): Route =>
  Reflect.getMetadata(ROUTE, context.getHandler());

/** Parsing drops any field that the contract does not name, so none can leak. */
const holdTo = (schema: z.ZodMiniType): NestInterceptor => ({
  intercept: (_context, next) => next.handle().pipe(map((reply) => schema.parse(reply))),
});

/** Serves a route of the contract: its method, path, need of a token and shape of reply. */
export const Endpoint = (route: Route) =>
  applyDecorators(
    RequestMapping({ method: RequestMethod[route.method], path: route.path }),
    HttpCode(route.reply === 'none' ? 204 : 200),
    SetMetadata(ROUTE, route),
    ...(typeof route.reply === 'object' ? [UseInterceptors(holdTo(route.reply))] : []),
  );

/** The request's `params`, `query` and `body`, parsed by the endpoint's route. */
export const Input = createParamDecorator((_data, context) =>
  parseInput(routeOf(context), context.switchToHttp().getRequest()),
);
