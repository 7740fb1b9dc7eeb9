import { AUDIT_KINDS } from '@curvalis/domain/audit/auditActions';
import { shiftDate } from '@curvalis/domain/calendar/localTime';
import { parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchAuditActors } from '@/api/auditApi';
import { FilterButton } from '@/components/audit/FilterButton';
import { DateField } from '@/components/ui/DateField';
import { ErrorNotice } from '@/components/ui/Notice';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';
import { useSharingQuery } from '@/hooks/spaces/useSharingQuery';
import { formatDateFilter } from '@/lib/audit/formatAudit';
import { formatMemberName } from '@/lib/spaces/formatMember';

const PRESET_DAY_COUNTS = [1, 7, 30];

function KindFilter({ filter, onChange }) {
	const { t } = useTranslation();
	const options = [null, ...AUDIT_KINDS].map((kind) => ({
		key: kind ?? 'all',
		title: t(kind ? `audit.kinds.${kind}` : 'audit.filters.allKinds'),
		isSelected: kind === filter.kind,
		onSelect: () => onChange({ ...filter, kind }),
	}));
	const valueLabel = filter.kind && t(`audit.kinds.${filter.kind}`);
	return <FilterButton label={t('audit.filters.kind')} valueLabel={valueLabel} options={options} />;
}

function MemberFilter({ filter, onChange }) {
	const { t } = useTranslation();
	const spaceId = useCurrentSpaceId();
	const { data: actors = [], error } = useSharingQuery('auditActors', fetchAuditActors, {
		spaceId,
	});
	const options = [null, ...actors].map((actor) => ({
		key: actor?.userId ?? 'everyone',
		title: actor ? formatMemberName(actor) : t('audit.filters.everyone'),
		value: actor && !actor.isMember ? t('common.formerMember') : undefined,
		isSelected: actor?.userId === filter.actor?.userId,
		onSelect: () => onChange({ ...filter, actor }),
	}));
	return (
		<FilterButton
			label={t('audit.filters.member')}
			valueLabel={filter.actor && formatMemberName(filter.actor)}
			options={options}
		>
			<ErrorNotice error={error} />
		</FilterButton>
	);
}

function DateFilter({ filter, onChange }) {
	const { t } = useTranslation();
	const currentDate = useCurrentDate();

	function buildOption(title, firstDate, lastDate) {
		return {
			key: title,
			title,
			isSelected: firstDate === filter.firstDate && lastDate === filter.lastDate,
			onSelect: () => onChange({ ...filter, firstDate, lastDate }),
		};
	}

	const presets = PRESET_DAY_COUNTS.map((count) =>
		buildOption(
			t('audit.filters.lastDays', { count }),
			shiftDate(currentDate, 1 - count),
			currentDate,
		),
	);
	return (
		<FilterButton
			label={t('audit.filters.dates')}
			valueLabel={formatDateFilter(filter, parseISO(currentDate))}
			options={[buildOption(t('audit.filters.anyDate'), null, null), ...presets]}
		>
			<View className="flex-row gap-2.5">
				<DateField
					isClearable
					placeholder={t('audit.filters.anyDate')}
					label={t('audit.filters.firstDate')}
					value={filter.firstDate}
					maxDate={filter.lastDate ?? currentDate}
					onChange={(firstDate) => onChange({ ...filter, firstDate })}
					className="flex-1"
				/>
				<DateField
					isClearable
					placeholder={t('audit.filters.anyDate')}
					label={t('audit.filters.lastDate')}
					value={filter.lastDate}
					minDate={filter.firstDate ?? undefined}
					maxDate={currentDate}
					onChange={(lastDate) => onChange({ ...filter, lastDate })}
					className="flex-1"
				/>
			</View>
		</FilterButton>
	);
}

/** `filter` has the fields of `EMPTY_AUDIT_FILTER`. */
export function AuditFilters({ filter, onChange }) {
	return (
		<View className="flex-row flex-wrap gap-x-2 px-4 pt-1.5">
			<KindFilter filter={filter} onChange={onChange} />
			<MemberFilter filter={filter} onChange={onChange} />
			<DateFilter filter={filter} onChange={onChange} />
		</View>
	);
}
