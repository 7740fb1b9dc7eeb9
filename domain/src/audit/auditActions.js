/** What the audit log records, under the kinds by which the owner filters it. */
const ACTIONS_BY_KIND = {
	opening: ['patient_opened'],
	change: ['record_created', 'record_updated', 'record_deleted', 'record_restored'],
	download: ['attachment_downloaded'],
	export: [
		'attachment_shared',
		'report_shared',
		'patient_exported',
		'space_exported',
		'audit_log_exported',
	],
	membership: [
		'space_created',
		'space_deleted',
		'invitation_sent',
		'invitation_revoked',
		'invitation_accepted',
		'invitation_declined',
		'access_changed',
		'member_removed',
		'member_left',
		'account_deleted',
		'ownership_offered',
		'ownership_offer_withdrawn',
		'ownership_declined',
		'ownership_accepted',
	],
};

export const AUDIT_KINDS = Object.keys(ACTIONS_BY_KIND);
export const AUDIT_ACTIONS = Object.values(ACTIONS_BY_KIND).flat();

export function getAuditKind(action) {
	const kind = AUDIT_KINDS.find((candidate) => ACTIONS_BY_KIND[candidate].includes(action));
	if (!kind) throw new Error(`action ${action} is not in AUDIT_ACTIONS`);
	return kind;
}
