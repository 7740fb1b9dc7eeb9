import { AUDIT_ACTIONS } from '@curvalis/domain/audit/auditActions';
import { formatAuditAction, formatChangedFields } from '@/lib/audit/formatAudit';
import { en } from '@/locales/en';

test('every audit action has a text', () => {
	expect(AUDIT_ACTIONS.filter((action) => !en.audit.actions[action])).toEqual([]);
});

test.each([
	[{ action: 'record_updated', entity: 'note' }, 'Edited a note'],
	[{ action: 'record_updated', entity: 'conflict' }, 'Resolved a conflict'],
	[{ action: 'member_removed', entity: null, memberName: 'Jonas Lind' }, 'Removed Jonas Lind'],
	[{ action: 'invitation_sent', entity: null, invitedEmail: null }, 'Invited a colleague'],
])('%j reads "%s"', (event, expectedText) => {
	expect(formatAuditAction(event)).toBe(expectedText);
});

test('a changed field without a label is left out', () => {
	expect(formatChangedFields({ changedFields: ['drugName', 'rxcui', 'dose'] })).toBe('Drug, Dose');
});
