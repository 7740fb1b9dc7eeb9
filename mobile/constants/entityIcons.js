export const ENTITY_ICONS = {
	patient: 'person-outline',
	template: 'construct-outline',
	evaluation: 'clipboard-outline',
	treatment: 'medkit-outline',
	appointment: 'calendar-outline',
	consultation: 'chatbubbles-outline',
	note: 'create-outline',
	attachment: 'document-attach-outline',
	report: 'document-text-outline',
	conflict: 'git-merge-outline',
};
