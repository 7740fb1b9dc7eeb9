export { PasskeysScreen as default } from '@/components/security/PasskeysScreen';
