import { DeleteSpaceForm } from '@/components/sharing/DeleteSpaceForm';
import { OwnerSheetGate } from '@/components/sharing/OwnerSheetGate';

export default function DeleteSpaceRoute() {
	return <OwnerSheetGate>{(space) => <DeleteSpaceForm space={space} />}</OwnerSheetGate>;
}
