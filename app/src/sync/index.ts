export { SyncError, type Failure } from './api';
export type { Sync } from './create-sync';
export type { Write } from './store';
export { SyncProvider } from './sync-provider';
export {
  useAllStored,
  useEntity,
  useList,
  useListHas,
  useQuery,
  useStored,
  type EntityView,
  type ListView,
  type QueryView,
} from './use-data';
export {
  useBusiness,
  useConnection,
  useDraft,
  useMe,
  useOutbox,
  useRefusal,
  useSession,
  useSync,
  useTimeView,
} from './use-sync';
export type { Stage } from './views';
