export { SpaceSettingsScreen as default } from '@/components/sharing/SpaceSettingsScreen';
