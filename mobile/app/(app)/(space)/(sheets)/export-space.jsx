import { SpaceExportSheet } from '@/components/export/SpaceExportSheet';
import { OwnerSheetGate } from '@/components/sharing/OwnerSheetGate';

export default function ExportSpaceRoute() {
	return <OwnerSheetGate>{(space) => <SpaceExportSheet space={space} />}</OwnerSheetGate>;
}
