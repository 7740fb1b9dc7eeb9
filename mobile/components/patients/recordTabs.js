import { PatientCalendarTab } from '@/components/calendar/PatientCalendarTab';
import { ChartsTab } from '@/components/charts/ChartsTab';
import { DocumentsTab } from '@/components/documents/DocumentsTab';
import { SummaryTab } from '@/components/patients/SummaryTab';
import { TimelineTab } from '@/components/timeline/TimelineTab';
import { TreatmentsTab } from '@/components/treatments/TreatmentsTab';
import { listVisibleTimelineEntities } from '@/hooks/records/useTimeline';

/**
 * The tabs of a patient record, in order. `key` is the `tab` route parameter and names the label
 * under `patients.record.tabs`. `Content` receives `patientId` and does its own scrolling.
 * `isPermitted` receives the result of `usePermissions`.
 */
export const RECORD_TABS = [
	{ key: 'summary', Content: SummaryTab, isPermitted: () => true },
	{
		key: 'timeline',
		Content: TimelineTab,
		isPermitted: (permissions) => listVisibleTimelineEntities(permissions).length > 0,
	},
	{
		key: 'treatments',
		Content: TreatmentsTab,
		isPermitted: ({ canView }) => canView('treatments'),
	},
	{
		key: 'documents',
		Content: DocumentsTab,
		isPermitted: ({ canView }) => canView('documents'),
	},
	{
		key: 'charts',
		Content: ChartsTab,
		isPermitted: ({ canView }) => canView('evaluations'),
		isActionBarHidden: true,
	},
	{
		key: 'calendar',
		Content: PatientCalendarTab,
		isPermitted: ({ canView }) => canView('calendar'),
	},
];
