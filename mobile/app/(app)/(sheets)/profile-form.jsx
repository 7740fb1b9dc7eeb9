export { ProfileForm as default } from '@/components/account/ProfileForm';
