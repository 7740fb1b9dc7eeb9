export { RecentlyDeletedScreen as default } from '@/components/deletion/RecentlyDeletedScreen';
