import { usePreference } from '@/hooks/account/usePreference';
import { showErrorToast } from '@/lib/toast';

const NO_IDS = [];
const MAX_RECENT_COUNT = 5;

/** The user's favourite and recently used scores on this device, as template family ids. */
export function useScorePreferences() {
	const [favouriteIds, setFavouriteIds] = usePreference('favouriteScoreIds', NO_IDS);
	const [recentIds, setRecentIds] = usePreference('recentScoreIds', NO_IDS);

	function toggleFavourite(familyId) {
		const otherIds = favouriteIds.filter((id) => id !== familyId);
		const nextIds = favouriteIds.includes(familyId) ? otherIds : [...otherIds, familyId];
		setFavouriteIds(nextIds).catch(showErrorToast);
	}

	function addRecent(familyId) {
		const nextIds = [...new Set([familyId, ...recentIds])].slice(0, MAX_RECENT_COUNT);
		setRecentIds(nextIds).catch(showErrorToast);
	}

	return { favouriteIds, recentIds, toggleFavourite, addRecent };
}
