export { SpaceForm as default } from '@/components/spaces/SpaceForm';
