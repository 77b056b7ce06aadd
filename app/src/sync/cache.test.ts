import { conversationKind, messageKind, UNSENT_POSITION } from '@sbm/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cacheReplaced,
  emptyCache,
  eventsArrived,
  pageAnswered,
  readsShown,
  rowsAnswered,
} from './cache';
import { CACHE_SIZE, chooseWhatToKeep } from './eviction';
import { nextToSend } from './outbox';
import { toRead } from './reads';
import { clientChanged, createStore } from './store';
import { createListSelector, selectStored } from './views';

const member = { id: 'me', businessId: 'ours', name: 'Dana' };
const inbox = toRead('listConversations', {});
const thread = (conversationId) => toRead('listMessages', { conversationId });

function newStore() {
  const store = createStore(() => Promise.reject(new Error('No server here.')));
  store.dispatch(clientChanged({ account: { member } }));
  const cache = () => store.getState().cache;
  return {
    ...store,
    cache,
    event: (type, data) => store.dispatch(eventsArrived([{ seq: cache().seq + 1, type, data }])),
    answer: (kind, entity, epoch = cache().epoch) =>
      store.dispatch(rowsAnswered({ epoch, rows: [{ kind, entity }] })),
    page: (read, page) => store.dispatch(pageAnswered({ epoch: cache().epoch, read, page })),
    list: (read) => createListSelector(read)(store.getState()),
  };
}

const conversation = (id, version, time = 0, status = 'open') => ({
  id,
  version,
  status,
  lastMessageAt: new Date(time * 1000).toISOString(),
});

describe('the reducer', () => {
  test('ends the same however answers are delayed among the events', () => {
    const lateAnswers = fc.array(fc.tuple(fc.integer({ min: 1, max: 5 }), fc.nat(6)));
    fc.assert(
      fc.property(lateAnswers, fc.boolean(), (answers, isDeleted) => {
        const store = newStore();
        for (let step = 0; step <= 6; step++) {
          if (step >= 1 && step <= 5) store.event('conversation.updated', conversation('a', step));
          if (step === 6 && isDeleted) store.event('conversation.deleted', { id: 'a', version: 5 });
          for (const [version] of answers.filter(([, at]) => at === step)) {
            store.answer('conversation', conversation('a', version));
          }
        }
        expect(store.list(inbox)).toEqual(isDeleted ? [] : [conversation('a', 5)]);
      }),
    );
  });

  test('takes children with their parent, and lets no late page bring them back', () => {
    const store = newStore();
    const message = (id, conversationId) => ({ id, version: 1, conversationId, position: 1 });
    store.event('message.new', message('gone', 'a'));
    store.event('message.new', message('stays', 'b'));
    store.event('conversation.deleted', { id: 'a', version: 3 });
    store.page(thread('a'), { items: [message('late', 'a')], nextCursor: null });
    expect(Object.keys(store.cache().tables.message)).toEqual(['stays']);
  });

  test('skips repeats, stops at a gap and passes over unknown events', () => {
    const store = newStore();
    const event = (seq) => ({
      seq,
      type: 'conversation.updated',
      data: conversation(`c${seq}`, 1),
    });
    store.dispatch(eventsArrived([event(1), event(1), { seq: 2, type: 'new.thing' }, event(4)]));
    expect(store.cache().seq).toBe(2);
    expect(store.list(inbox)).toEqual([conversation('c1', 1)]);
  });

  test('drops an answer that was asked for before a reload', () => {
    const store = newStore();
    const { epoch } = store.cache();
    store.dispatch(cacheReplaced({ cache: emptyCache(9) }));
    store.answer('conversation', conversation('a', 1), epoch);
    expect(store.list(inbox)).toEqual([]);
  });
});

describe('a list', () => {
  test('is always the top of the true list, while rows move between late pages', () => {
    const change = fc.record({
      id: fc.nat(14),
      time: fc.nat(8),
      status: fc.constantFrom('open', 'open', 'closed', 'deleted'),
    });
    const steps = fc.array(fc.oneof(change, fc.constant('page')), { minLength: 20, maxLength: 80 });
    fc.assert(
      fc.property(fc.array(change, { minLength: 15, maxLength: 30 }), steps, (history, later) => {
        const store = newStore();
        const server = new Map();
        const place = (row) => row.lastMessageAt + row.id;
        const truth = () =>
          [...server.values()]
            .filter((row) => row.status === 'open')
            .sort((a, b) => (place(a) < place(b) ? 1 : -1));
        function write({ id, time, status }) {
          const row = conversation(
            id.toString(16),
            (server.get(id)?.version ?? 0) + 1,
            time,
            status,
          );
          server.set(id, row);
          return row;
        }
        history.forEach(write);

        let onItsWay;
        for (const step of later) {
          const before = store.cache().lists[inbox.key];
          if (step !== 'page') {
            store.event(
              `conversation.${step.status === 'deleted' ? 'deleted' : 'updated'}`,
              write(step),
            );
          } else if (onItsWay) {
            store.page(inbox, onItsWay);
            onItsWay = undefined;
          } else {
            const rest = truth().filter((row) => !before?.cursor || place(row) < before.cursor);
            onItsWay = { items: rest.slice(0, 2), nextCursor: rest[2] ? place(rest[1]) : null };
          }
          const loaded = store.cache().lists[inbox.key];
          if (loaded)
            expect(store.list(inbox)).toEqual(
              truth().filter((row) => place(row) >= (loaded.cursor ?? '')),
            );
        }
      }),
    );
  });

  test('keeps its identity until one of its own rows changes', () => {
    const store = newStore();
    const select = createListSelector(inbox);
    store.event('conversation.updated', conversation('a', 1));
    const before = select(store.getState());
    store.event('conversation.updated', conversation('b', 1, 5, 'closed'));
    expect(select(store.getState())).toBe(before);
    store.event('conversation.updated', conversation('b', 2, 5));
    expect(select(store.getState())[1]).toBe(before[0]);
  });

  test('has no hole after eviction, and says that it has more', () => {
    const threads = fc.array(fc.record({ length: fc.nat(400), size: fc.nat(4000) }), {
      maxLength: 6,
    });
    fc.assert(
      fc.property(threads, (shapes) => {
        const store = newStore();
        shapes.forEach(({ length, size }, at) => {
          const row = { version: 1, conversationId: `c${at}`, body: 'x'.repeat(size) };
          const items = Array.from({ length }, (_, n) => ({
            ...row,
            id: `${at}-${n}`,
            position: -n,
          }));
          store.page(thread(`c${at}`), { items, nextCursor: null });
          store.dispatch(readsShown([thread(`c${at}`).key]));
        });
        const { rows, lists } = chooseWhatToKeep(store.cache(), member.id);
        expect(rows.reduce((sum, row) => sum + row.size, 0)).toBeLessThan(CACHE_SIZE + 5000);

        const restored = newStore();
        restored.dispatch(cacheReplaced({ cache: { ...emptyCache(), lists }, rows }));
        for (const read of shapes
          .map((_, at) => thread(`c${at}`))
          .filter(({ key }) => lists[key])) {
          const [all, kept] = [store.list(read), restored.list(read)];
          expect(kept).toEqual(all.slice(0, kept.length));
          expect(lists[read.key].boundary !== null).toBe(kept.length < all.length);
        }
      }),
      { numRuns: 30 },
    );
  });
});

describe('waiting writes', () => {
  const reply = (id, conversationId = 'a') => ({
    id,
    route: 'sendMessage',
    input: { id, conversationId, body: 'Hi' },
  });
  const refusal = { code: 'stale', message: 'No.' };

  test('show in the order they were made, whatever their ids', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.uuid(), { maxLength: 15, size: 'max' }), (ids) => {
        const store = newStore();
        store.dispatch(clientChanged({ writes: ids.map((id) => reply(id)) }));
        expect(store.list(thread('a')).map(({ id }) => id)).toEqual(ids.toReversed());
      }),
    );
  });

  test('once refused, show what they would create and change nothing else', () => {
    const store = newStore();
    store.event('conversation.updated', conversation('a', 1, 0, 'closed'));
    store.dispatch(clientChanged({ writes: [{ ...reply('m'), refusal }] }));
    expect(selectStored(store.getState(), messageKind, 'm').position).toBe(UNSENT_POSITION);
    expect(selectStored(store.getState(), conversationKind, 'a').status).toBe('closed');
  });

  test('wait behind a refused one only when they name what it would create', () => {
    const writes = [
      { ...reply('made'), refusal },
      reply('child', 'made'),
      reply('grandchild', 'child'),
      reply('free'),
    ];
    expect(nextToSend(writes).id).toBe('free');
  });
});
