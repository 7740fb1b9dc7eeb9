import { rankSpecialties } from '@curvalis/domain/catalogue/specialties';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { PickerField } from '@/components/ui/PickerField';
import { useSession } from '@/hooks/account/useSession';
import { formatSpecialty } from '@/lib/templates/formatTemplate';

export function SpecialtyField({ value, onChange, ...fieldProps }) {
	const { t } = useTranslation();
	const { user } = useSession();
	const [isOpen, setIsOpen] = useState(false);
	const label = t('templateForm.details.specialty');
	const actions = rankSpecialties(user?.profession).map((specialty) => ({
		label: formatSpecialty(specialty),
		icon: specialty === value ? 'checkmark-circle' : 'ellipse-outline',
		onPress: () => onChange(specialty),
	}));

	return (
		<>
			<PickerField
				label={label}
				valueLabel={formatSpecialty(value)}
				onPress={() => setIsOpen(true)}
				{...fieldProps}
			/>
			<ActionMenu
				title={label}
				actions={actions}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
