import { OPENING_INTERVAL_MINUTES } from '@curvalis/domain/audit/eventTimes';
import { isSameDay, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchAuditPage } from '@/api/auditApi';
import { AuditEventDialog } from '@/components/audit/AuditEventDialog';
import { AuditRow } from '@/components/audit/AuditRow';
import { PagedList } from '@/components/records/PagedList';
import { GroupedCell } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useServerPages } from '@/hooks/useServerPages';
import { formatRelativeDate } from '@/lib/formatDate';

function hasSameDay(event, otherEvent) {
	return otherEvent !== undefined && isSameDay(event.occurredAt, otherEvent.occurredAt);
}

/** The events that match the query `parameters`, newest first, with one card a day. */
export function AuditList({ parameters, emptyState }) {
	const { t } = useTranslation();
	const today = parseISO(useCurrentDate());
	const pages = useServerPages('auditEvents', fetchAuditPage, { parameters });
	const [selectedEvent, setSelectedEvent] = useState(null);
	const events = pages.items ?? [];

	function renderEvent({ item: event, index }) {
		const isFirst = !hasSameDay(event, events[index - 1]);
		const isLast = !hasSameDay(event, events[index + 1]);
		return (
			<>
				{isFirst ? (
					<Text variant="label" role="heading" className="px-0.5 pb-2">
						{formatRelativeDate(event.occurredAt, today)}
					</Text>
				) : null}
				<GroupedCell isFirst={isFirst} isLast={isLast} className={isLast && 'mb-4'}>
					<AuditRow
						event={event}
						showsPatient={!parameters.patientId}
						onPress={() => setSelectedEvent(event)}
					/>
				</GroupedCell>
			</>
		);
	}

	const footnote = (
		<Text variant="secondary" className="px-0.5">
			{t('audit.footnote', { count: OPENING_INTERVAL_MINUTES })}
		</Text>
	);

	return (
		<>
			<PagedList
				pages={pages}
				keyExtractor={({ id }) => id}
				renderItem={renderEvent}
				emptyState={emptyState}
				footer={events.length > 0 ? footnote : null}
				offlineTitle={t('audit.offline')}
			/>
			{selectedEvent ? (
				<AuditEventDialog event={selectedEvent} onClose={() => setSelectedEvent(null)} />
			) : null}
		</>
	);
}
