import { useTranslation } from 'react-i18next';
import { SpecialtyField } from '@/components/templateForm/SpecialtyField';
import { AdaptedNotice } from '@/components/templates/AdaptedNotice';
import { GroupedCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';

const SWITCH_FIELDS = ['isCheckIn', 'hasLaterality'];
const TEXT_FIELDS = ['instructions', 'description', 'population'];

export function DetailsTab({ editor: { control, values }, notices }) {
	const { t } = useTranslation();
	return (
		<ScrollBody>
			{notices}
			<AdaptedNotice template={values} />
			<FormField
				control={control}
				name="title"
				label={t('fields.labels.title')}
				placeholder={t('templateForm.details.titlePlaceholder')}
				returnKeyType="done"
			/>
			<FormField control={control} name="specialty" as={SpecialtyField} />
			<GroupedCard className="mt-1.5">
				{SWITCH_FIELDS.map((name) => (
					<FormField
						key={name}
						control={control}
						name={name}
						as={SwitchRow}
						title={t(`templateForm.details.${name}`)}
						subtitle={t(`templateForm.details.${name}Hint`)}
					/>
				))}
			</GroupedCard>
			{TEXT_FIELDS.map((name) => (
				<FormField
					key={name}
					multiline
					control={control}
					name={name}
					label={t(`templateForm.details.${name}`)}
					placeholder={t(`templateForm.details.${name}Placeholder`)}
					inputClassName="min-h-20"
				/>
			))}
		</ScrollBody>
	);
}
