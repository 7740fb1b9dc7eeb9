import { assignColumn, listMissingFields, recognizeColumns } from '@curvalis/domain/import/columns';
import { countReviewSteps, reviewRows } from '@curvalis/domain/import/reviewRows';
import round from 'lodash/round';
import { useEffect, useMemo, useState } from 'react';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';
import { runInSlices } from '@/lib/runInSlices';

/**
 * Reviews the rows of `table` again whenever a choice or the space's patients change. `review` is
 * the last result of `reviewRows`, and is outdated while `isReviewing`.
 */
export function useImportReview(table) {
	const currentDate = useCurrentDate();
	const existingPatients = useSpaceRecords('patient');
	const [columnFields, setColumnFields] = useState(() => recognizeColumns(table.headers));
	const [dateOrder, setDateOrder] = useState(null);
	const [progress, setProgress] = useState(0);
	const [outcome, setOutcome] = useState({ options: null, review: null });
	const options = useMemo(
		() => ({ columnFields, currentDate, dateOrder, existingPatients }),
		[columnFields, currentDate, dateOrder, existingPatients],
	);

	useEffect(() => {
		const controller = new AbortController();
		const totalStepCount = countReviewSteps(table, options.existingPatients);
		runInSlices(reviewRows(table, options), {
			signal: controller.signal,
			onProgress: (stepCount) => setProgress(round(stepCount / totalStepCount, 1)),
		}).then((review) => {
			setProgress(0);
			if (review) setOutcome({ options, review });
		});
		return () => controller.abort();
	}, [table, options]);

	function setColumnField(columnIndex, field) {
		// The answer was about the dates of another column.
		if (field === 'birthDate' && columnFields[columnIndex] !== field) setDateOrder(null);
		setColumnFields(assignColumn(columnFields, columnIndex, field));
	}

	return {
		columnFields,
		setColumnField,
		missingFields: listMissingFields(columnFields),
		dateOrder: dateOrder ?? outcome.review?.provenOrder,
		setDateOrder,
		review: outcome.review,
		isReviewing: outcome.options !== options,
		progress,
	};
}
