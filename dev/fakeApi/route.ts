import type { z } from 'zod';

import { decodeUtf8 } from '@/lib/bytes/encoding';

import { computeSha256 } from '../node/sha256';
import { ApiError } from './errors';
import type { Server } from './state';

export const MAX_BATCH_BYTES = 16 * 1024 * 1024;

export interface RouteRequest {
  server: Server;
  url: URL;
  parameters: Record<string, string | undefined>;
  headers: Headers;
  body: Uint8Array;
  signal: AbortSignal | null;
}

/** A Response is sent as it is, another object as JSON, and no value as status 204. */
type RouteHandler = (request: RouteRequest) => object | void | Promise<object>;

export interface Route {
  method: string;
  pattern: RegExp;
  handleRequest: RouteHandler;
}

export function defineRoute(method: string, pathTemplate: string, handleRequest: RouteHandler): Route {
  return {
    method,
    pattern: new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    handleRequest,
  };
}

export function getParameter(request: RouteRequest, name: string): string {
  return request.parameters[name] ?? '';
}

export function parseBody<Body>(request: RouteRequest, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(JSON.parse(decodeUtf8(request.body)));
  if (!result.success) throw new ApiError('invalid_request');
  return result.data;
}

/** Returns a copy, so that the stored bytes do not change with the client's buffer. */
export function readChecksummedBody(request: RouteRequest): Uint8Array {
  if (computeSha256(request.body) !== request.headers.get('X-Checksum')) {
    throw new ApiError('checksum_mismatch');
  }
  return new Uint8Array(request.body);
}

export function createBinaryResponse(
  bytes: Uint8Array,
  status = 200,
  headers: Record<string, string> = {},
): Response {
  return new Response(bytes as Uint8Array<ArrayBuffer>, {
    status,
    headers: {
      'Content-Type': 'application/octet-stream',
      'Content-Length': String(bytes.length),
      ...headers,
    },
  });
}
