// Outside (space), so that "Not sent" is reachable after the user's only space is lost.
export { SyncScreen as default } from '@/components/sync/SyncScreen';
