import { SIDES } from '@curvalis/domain/schemas/evaluation';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export function SideField({ ref, side, hasError, onChange }) {
	const { t } = useTranslation();
	const label = t('fields.labels.side');
	return (
		<Field ref={ref} error={hasError ? t('evaluations.errors.side') : undefined} className="mt-0">
			<Card className={hasError ? 'border border-destructive' : undefined}>
				<ListRow
					icon="body-outline"
					title={label}
					trailing={
						<SegmentedControl
							label={label}
							options={SIDES.map((value) => ({ value, label: t(`fields.side.${value}`) }))}
							value={side}
							onChange={onChange}
							className="-my-2 min-w-36"
						/>
					}
				/>
			</Card>
		</Field>
	);
}
