import type { Entity, Page, RouteInput, RouteName, RouteOutput } from '@sbm/contract';
import { failureOf, isRefusal, type Send, type Transport } from './api';
import { rowsAnswered, type Row } from './cache';
import { routeOf } from './reads';
import type { SyncStore } from './store';

export type Call = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: { key?: string; transport?: Transport },
) => Promise<RouteOutput<Name>>;

function rowsOfAnswer(name: RouteName, answer: object): Row[] {
  const kind = routeOf(name).kind?.name;
  if (!kind) return [];
  const entities = 'id' in answer ? [answer as Entity] : (answer as Partial<Page<Entity>>).items;
  return entities?.map((entity) => ({ kind, entity })) ?? [];
}

/** Also puts in the store the entity that the server answers, or refuses, with. */
export function sendAndStore(store: SyncStore, send: Send): Send {
  return async (name, input, write) => {
    const { epoch } = store.getState().cache;
    try {
      const answer = await send(name, input, write);
      store.dispatch(rowsAnswered({ epoch, rows: rowsOfAnswer(name, answer) }));
      return answer;
    } catch (error) {
      const { current } = failureOf(error);
      if (current) store.dispatch(rowsAnswered({ epoch, rows: [current] }));
      throw error;
    }
  };
}

/** A write that is repeated before the server has said yes or no keeps its key, so it runs once. */
export function createCall(send: Send, newId: () => string): Call {
  const undecided = new Map<RouteName, { input: string; key: string }>();

  return async (name, input, options) => {
    const { method } = routeOf(name);
    if (method === 'GET' || options?.key) return send(name, input, options);

    const last = undecided.get(name);
    const asked = JSON.stringify(input);
    const attempt = last?.input === asked ? last : { input: asked, key: newId() };
    undecided.set(name, attempt);
    const decided = (): void => void (undecided.get(name) === attempt && undecided.delete(name));
    try {
      const answer = await send(name, input, { ...options, key: attempt.key });
      decided();
      return answer;
    } catch (error) {
      if (isRefusal(failureOf(error))) decided();
      throw error;
    }
  };
}
