import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePatientListState } from '@/hooks/patients/usePatientListState';

/**
 * Returns `offset` if row `index` of `list` is visible there, or else the offset that centres it.
 */
function getOffsetShowingRow(list, index, offset) {
	const row = list.getLayout(index);
	const { height } = list.getWindowSize();
	const isVisible = row.y + row.height > offset && row.y < offset + height;
	return isVisible ? offset : Math.max(row.y - (height - row.height) / 2, 0);
}

/**
 * Returns the FlashList props that keep the shared scroll offset, bring a newly selected patient
 * into view, and return to the top when the search or the filter changes.
 */
export function usePatientListScroll({ patients, selectedId }) {
	const { query, filter, scrollOffsetRef } = usePatientListState();
	const isFocused = useIsFocused();
	const listRef = useRef(null);
	const [isLoaded, setIsLoaded] = useState(false);

	const restoreOffset = useEffectEvent(() => {
		const list = listRef.current;
		const index = patients.findIndex(({ id }) => id === selectedId);
		const storedOffset = scrollOffsetRef.current;
		const offset = index < 0 ? storedOffset : getOffsetShowingRow(list, index, storedOffset);
		list.scrollToOffset({ offset, animated: false });
	});

	useEffect(() => {
		if (isLoaded && isFocused) restoreOffset();
	}, [isLoaded, isFocused, selectedId]);

	useEffect(() => {
		listRef.current.scrollToOffset({ offset: 0, animated: false });
	}, [query, filter]);

	function storeOffset(event) {
		if (isFocused) scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
	}

	return { ref: listRef, onLoad: () => setIsLoaded(true), onScroll: storeOffset };
}
