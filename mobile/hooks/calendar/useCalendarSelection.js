import { dateSchema } from '@curvalis/domain/schemas/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreference } from '@/hooks/account/usePreference';
import { useSession } from '@/hooks/account/useSession';
import { showErrorToast } from '@/lib/toast';

export const CALENDAR_VIEWS = ['day', 'week'];
export const CALENDAR_FILTERS = ['everyone', 'mine'];

const ROUTE_ACTIONS = {
	selectDate: (date) => router.setParams({ date }),
	selectView: (view) => router.setParams({ view }),
	openDay: (date) => router.setParams({ date, view: 'day' }),
	// Without a `date` parameter the calendar follows the clock past midnight.
	selectToday: () => router.setParams({ date: undefined }),
};

/**
 * Returns what the calendar shows, and the functions that change it. `date` and `view` are route
 * parameters; `filter` is a preference. `practitionerId` is set while the filter is 'mine'.
 */
export function useCalendarSelection(currentDate) {
	const { date, view } = useLocalSearchParams();
	const { user } = useSession();
	const [filter, setFilter] = usePreference('calendarFilter', 'everyone');

	return {
		date: dateSchema.safeParse(date).data ?? currentDate,
		view: CALENDAR_VIEWS.includes(view) ? view : 'day',
		filter,
		practitionerId: filter === 'mine' ? user?.id : undefined,
		selectFilter: (newFilter) => setFilter(newFilter).catch(showErrorToast),
		...ROUTE_ACTIONS,
	};
}
