import { LEVELS, SECTIONS, getLevel } from '@curvalis/domain/permissions/permissions';
import { ASSIGNABLE_ROLES } from '@curvalis/domain/schemas/membership';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedCard } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

const READONLY_LEVELS = LEVELS.filter((level) => level !== 'edit');

function SectionLevelRow({ section, levels, value, onChange }) {
	const { t } = useTranslation();
	const label = t(`sharing.sections.${section}`);
	return (
		<View className="flex-row flex-wrap items-center justify-between gap-x-2 py-0.5 pl-3.5 pr-2.5">
			<Text className="text-lg">{label}</Text>
			<SegmentedControl
				label={label}
				options={levels.map((level) => ({ value: level, label: t(`sharing.levels.${level}`) }))}
				value={value}
				onChange={onChange}
			/>
		</View>
	);
}

/** The `role` and `permissions` fields of a form. */
export function AccessFields({ control, footnote }) {
	const { t } = useTranslation();
	const role = useWatch({ control, name: 'role' });
	const { field } = useController({ control, name: 'permissions' });
	const permissions = field.value;
	const isReadonly = role === 'readonly';

	return (
		<>
			<FormField
				control={control}
				name="role"
				as={ChoiceField}
				isSegmented
				label={t('sharing.access.role')}
				hint={isReadonly ? t('sharing.access.readonlyHint') : undefined}
				options={ASSIGNABLE_ROLES.map((value) => ({ value, label: t(`spaces.roles.${value}`) }))}
			/>
			<Section title={t('sharing.access.sections')} footnote={footnote}>
				<GroupedCard>
					{SECTIONS.map((section) => (
						<SectionLevelRow
							key={section}
							section={section}
							levels={isReadonly ? READONLY_LEVELS : LEVELS}
							value={getLevel({ role, permissions }, section)}
							onChange={(level) => field.onChange({ ...permissions, [section]: level })}
						/>
					))}
				</GroupedCard>
				{permissions.identity === 'none' ? (
					<Notice
						aria-live="polite"
						tone="warning"
						icon="eye-off-outline"
						title={t('sharing.access.identityHidden.title')}
						message={t('sharing.access.identityHidden.message')}
					/>
				) : null}
			</Section>
		</>
	);
}
