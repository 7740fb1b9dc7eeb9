import { createOptions } from '@curvalis/domain/templates/itemEdits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

/** Offers ready-made answer scales, and passes the options of the chosen one to `onSelect`. */
export function AnswerScaleButton({ onSelect }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const scales = t('templateForm.scales.list', { returnObjects: true });

	function openDialog() {
		Keyboard.dismiss();
		setIsOpen(true);
	}

	function selectScale(labels) {
		setIsOpen(false);
		onSelect(createOptions(labels));
	}

	return (
		<>
			<Button
				variant="plain"
				icon="albums-outline"
				label={t('templateForm.scales.action')}
				onPress={openDialog}
			/>
			<BottomDialog
				title={t('templateForm.scales.title')}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			>
				<Text variant="secondary" className="px-1">
					{t('templateForm.scales.hint')}
				</Text>
				<GroupedCard>
					{scales.map(({ name, labels }) => (
						<ListRow
							key={name}
							title={name}
							subtitle={labels.join(' · ')}
							hasChevron={false}
							onPress={() => selectScale(labels)}
						/>
					))}
				</GroupedCard>
			</BottomDialog>
		</>
	);
}
