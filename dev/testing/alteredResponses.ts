import type { Unsubscribe } from '@/platform/clock';

import { createBinaryResponse } from '../fakeApi/route';
import type { Operation } from '../fakeApi/router';
import type { TestDevice } from './testDevice';

/** Replaces the body of each successful response to `operation`, for every device of the server. */
export function alterBytes(
  { server }: TestDevice,
  operation: Operation,
  alterBody: (body: Uint8Array) => Uint8Array,
): Unsubscribe {
  return server.intercept(async (request, proceed) => {
    const response = await proceed();
    if (request.operation !== operation || !response.ok) return response;
    return createBinaryResponse(alterBody(new Uint8Array(await response.arrayBuffer())), response.status);
  });
}

/** Like `alterBytes`, for a JSON body. */
export function alterJson<Body>(
  { server }: TestDevice,
  operation: Operation,
  alterBody: (body: Body) => Body,
): Unsubscribe {
  return server.intercept(async (request, proceed) => {
    const response = await proceed();
    if (request.operation !== operation || !response.ok) return response;
    return Response.json(alterBody((await response.json()) as Body));
  });
}
