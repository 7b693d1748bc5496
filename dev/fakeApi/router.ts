import { ApiError, createErrorResponse } from './errors';
import type { Route, RouteRequest } from './route';
import { accountRoutes } from './routes/accountRoutes';
import { authRoutes } from './routes/authRoutes';
import { blobRoutes } from './routes/blobRoutes';
import { deviceRoutes } from './routes/deviceRoutes';
import { feedRoutes } from './routes/feedRoutes';
import { itemRoutes } from './routes/itemRoutes';
import { linkRoutes } from './routes/linkRoutes';
import { shareRoutes } from './routes/shareRoutes';
import { trashRoutes } from './routes/trashRoutes';
import { uploadRoutes } from './routes/uploadRoutes';
import { versionedRowRoutes } from './routes/versionedRowRoutes';

const ROUTES = {
  ...feedRoutes,
  ...itemRoutes,
  ...uploadRoutes,
  ...blobRoutes,
  ...versionedRowRoutes,
  ...trashRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...deviceRoutes,
  ...shareRoutes,
  ...linkRoutes,
};

/** The name of a function in the generated SDK. */
export type Operation = keyof typeof ROUTES;

const OPERATIONS = Object.keys(ROUTES) as Operation[];

export function findOperation(method: string, path: string): Operation | null {
  return OPERATIONS.find((name) => ROUTES[name].method === method && ROUTES[name].pattern.test(path)) ?? null;
}

export async function routeRequest(
  operation: Operation | null,
  request: Omit<RouteRequest, 'parameters'>,
): Promise<Response> {
  try {
    if (operation === null) throw new ApiError('not_found');
    const route: Route = ROUTES[operation];
    const parameters = route.pattern.exec(request.url.pathname)?.groups ?? {};
    const result = await route.handleRequest({ ...request, parameters });
    if (result === undefined) return new Response(null, { status: 204 });
    return result instanceof Response ? result : Response.json(result);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createErrorResponse(error.body);
  }
}
