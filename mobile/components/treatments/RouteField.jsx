import upperFirst from 'lodash/upperFirst.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PickerField } from '@/components/ui/PickerField';

/** The route of administration. `value` is its name, or ''. */
export function RouteField({ label, value, onChange, ...fieldProps }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const routes = t('treatments.routes', { returnObjects: true });
	const options = routes.map((route) => ({ value: route, label: upperFirst(route) }));

	function selectRoute(route) {
		onChange(route);
		setIsOpen(false);
	}

	return (
		<>
			<PickerField
				label={label}
				placeholder={t('treatments.form.routePlaceholder')}
				valueLabel={value ? upperFirst(value) : undefined}
				onPress={() => setIsOpen(true)}
				{...fieldProps}
			/>
			<BottomDialog title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<ChipGroup label={label} options={options} value={value} onChange={selectRoute} />
			</BottomDialog>
		</>
	);
}
