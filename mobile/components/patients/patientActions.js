// An action opens `pathname` with the `patientId` parameter. `key` names its label under
// `patients.record.actions`, and `isPermitted` receives the result of `usePermissions`.
// With `tab`, it also selects the record tab on which the result appears.

/** The entries of the record's "…" menu. */
export const MENU_ACTIONS = [
	{
		key: 'editPatient',
		icon: 'create-outline',
		pathname: '/patient-form',
		isPermitted: ({ canEdit }) => canEdit('identity'),
	},
	{
		key: 'generateReport',
		icon: 'document-text-outline',
		pathname: '/report',
		isPermitted: () => true,
	},
	{
		key: 'history',
		icon: 'time-outline',
		pathname: '/history',
		isPermitted: ({ canViewAllergies }) => canViewAllergies,
	},
	{
		key: 'auditLog',
		icon: 'shield-checkmark-outline',
		pathname: '/audit-log',
		isPermitted: ({ isOwner }) => isOwner,
	},
	{
		key: 'exportRecord',
		icon: 'share-outline',
		pathname: '/export-patient',
		isPermitted: () => true,
	},
];

/** The bottom bar: the first permitted action is the wide button, and the others are under "+". */
export const BAR_ACTIONS = [
	{
		key: 'startConsultation',
		icon: 'chatbubbles-outline',
		pathname: '/consultation',
		isPermitted: ({ canEdit }) => canEdit('consultations'),
	},
	{
		key: 'addNote',
		icon: 'create-outline',
		pathname: '/note-form',
		tab: 'timeline',
		isPermitted: ({ canEdit }) => canEdit('notes'),
	},
	{
		key: 'runScore',
		icon: 'clipboard-outline',
		pathname: '/score-picker',
		isPermitted: ({ canEdit }) => canEdit('evaluations'),
	},
	{
		key: 'addTreatment',
		icon: 'medkit-outline',
		pathname: '/treatment-form',
		tab: 'treatments',
		isPermitted: ({ canEdit }) => canEdit('treatments'),
	},
	{
		key: 'addDocument',
		icon: 'camera-outline',
		pathname: '/attachment-form',
		tab: 'documents',
		isPermitted: ({ canEdit }) => canEdit('documents'),
	},
	{
		key: 'bookAppointment',
		icon: 'calendar-outline',
		pathname: '/appointment-form',
		isPermitted: ({ canEdit }) => canEdit('calendar'),
	},
];
