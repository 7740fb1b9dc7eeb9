import { useTranslation } from 'react-i18next';
import { CheckInMessage } from '@/components/checkIn/CheckInMessage';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** The template's title is left out, because it often names a diagnosis. */
export function WelcomeStep({ patient, form }) {
	const { t } = useTranslation();
	const { firstName } = patient;
	return (
		<>
			<CheckInMessage
				icon="chatbubbles-outline"
				title={
					firstName ? t('checkIn.welcome.greeting', { firstName }) : t('checkIn.welcome.title')
				}
				message={t('checkIn.welcome.message', { count: form.itemCount })}
			>
				<GroupedCard className="mt-3 self-stretch">
					<ListRow icon="time-outline" title={t('checkIn.welcome.pace')} />
					<ListRow icon="arrow-undo-outline" title={t('checkIn.welcome.changes')} />
					<ListRow icon="shield-checkmark-outline" title={t('checkIn.welcome.privacy')} />
				</GroupedCard>
			</CheckInMessage>
			<BottomBar className="border-t-0 px-5">
				<Button
					isLarge
					label={t(form.hasAnswers ? 'checkIn.welcome.continue' : 'checkIn.welcome.start')}
					onPress={form.resumeItems}
					className="flex-1"
				/>
			</BottomBar>
		</>
	);
}
