/**
 * The entries of a result's "…" menu, above Delete. An action opens `pathname` with the `patientId`
 * and `evaluationId` parameters. `key` names its label under `evaluations.result.actions`, and
 * `isPermitted` receives the result of `usePermissions`. Every action needs the template.
 */
export const EVALUATION_ACTIONS = [
	{
		key: 'correct',
		icon: 'create-outline',
		pathname: '/evaluation-form',
		isPermitted: ({ canEdit }) => canEdit('evaluations'),
	},
	{
		key: 'history',
		icon: 'time-outline',
		pathname: '/history',
		isPermitted: ({ canView }) => canView('evaluations'),
	},
];
