import { OwnerSheetGate } from '@/components/sharing/OwnerSheetGate';
import { RenameSpaceForm } from '@/components/sharing/RenameSpaceForm';

export default function RenameSpaceRoute() {
	return <OwnerSheetGate>{(space) => <RenameSpaceForm space={space} />}</OwnerSheetGate>;
}
