import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';

/**
 * The frame of an item's or a band's fields. Changes apply at once, so going back loses nothing.
 */
export function StepLayout({ title, backLabel, hasErrors, onBack, onDone, children }) {
	const { t } = useTranslation();
	return (
		<Screen>
			<ScreenHeader
				backLabel={backLabel}
				onBack={onBack}
				action={
					<Button variant="plain" label={t('common.done')} onPress={onDone} className="mr-2" />
				}
			/>
			{hasErrors ? (
				<Notice
					role="alert"
					aria-live="polite"
					tone="destructive"
					title={t('templateForm.blocked.details')}
					className="mx-4 mb-2"
				/>
			) : null}
			<ScrollBody className="pt-1">
				<Text role="heading" className="text-2xl font-bold">
					{title}
				</Text>
				{children}
			</ScrollBody>
		</Screen>
	);
}
