export { DevicesScreen as default } from '@/components/security/DevicesScreen';
