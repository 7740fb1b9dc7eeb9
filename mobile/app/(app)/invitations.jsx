export { InvitationsScreen as default } from '@/components/invitations/InvitationsScreen';
