import { removeAlert } from '@curvalis/domain/templates/calculation';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useConfirm } from '@/hooks/ui/useConfirm';

/** The alerts that a copy keeps from its original. */
export function AlertsSection({ editor: { values, setScoring } }) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { alerts = [] } = values.scoring;
	if (alerts.length === 0) return null;

	async function confirmRemoval(index) {
		const isConfirmed = await confirm({
			title: t('templateForm.alerts.removeTitle'),
			message: t('templateForm.alerts.removeMessage', { label: alerts[index].label }),
			confirmLabel: t('templateForm.alerts.removeConfirm'),
			isDestructive: true,
		});
		if (isConfirmed) setScoring(removeAlert(values, index));
	}

	return (
		<Section title={t('templateForm.alerts.title')} footnote={t('templateForm.alerts.hint')}>
			<GroupedCard>
				{alerts.map(({ label }, index) => (
					<ListRow
						key={index}
						icon="warning-outline"
						title={label}
						trailing={
							<IconButton
								icon="remove-circle-outline"
								size={22}
								color="destructive"
								label={t('templateForm.alerts.remove', { label })}
								onPress={() => confirmRemoval(index)}
								className="-mr-2.5"
							/>
						}
					/>
				))}
			</GroupedCard>
		</Section>
	);
}
