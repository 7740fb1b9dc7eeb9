export const AUDIT_KIND_STYLES = {
	opening: { icon: 'eye-outline', tone: 'tint' },
	change: { icon: 'create-outline', tone: 'success' },
	download: { icon: 'download-outline', tone: 'tint' },
	export: { icon: 'share-outline', tone: 'warning' },
	membership: { icon: 'people-outline', tone: 'neutral' },
};
