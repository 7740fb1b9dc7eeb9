import { InvitationForm } from '@/components/sharing/InvitationForm';
import { OwnerSheetGate } from '@/components/sharing/OwnerSheetGate';

export default function InvitationFormRoute() {
	return <OwnerSheetGate>{(space) => <InvitationForm space={space} />}</OwnerSheetGate>;
}
