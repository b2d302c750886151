import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Adds a `clientId` to the body of `create`, and reuses it until a request succeeds. The server
 * may have saved an attempt whose response was lost, and then adds no second row.
 */
export function useIdempotentCreate<Body extends { clientId?: string | null }, Result>(
  create: (body: Body) => Promise<Result>,
): (body: Body) => Promise<Result> {
  const clientId = useRef<string | null>(null);
  return async (body) => {
    clientId.current ??= randomUUID();
    const result = await create({ ...body, clientId: clientId.current });
    clientId.current = null;
    return result;
  };
}
