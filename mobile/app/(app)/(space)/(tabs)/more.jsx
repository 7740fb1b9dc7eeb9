export { MoreMenu as default } from '@/components/more/MoreMenu';
