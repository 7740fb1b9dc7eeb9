import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileFields } from '@/components/account/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useSignOut } from '@/hooks/account/useSignOut';

export function ProfileSetupScreen() {
	const { t } = useTranslation();
	const { control, submit, isSubmitting, submitError } = useProfileForm();
	const { confirmSignOut, isSigningOut } = useSignOut();

	return (
		<Screen>
			<ScrollBody className="w-full max-w-md gap-4 self-center px-6 pb-3 pt-8">
				<Logo size={56} />
				<View className="gap-2">
					<Text variant="title" role="heading">
						{t('accounts.setup.title')}
					</Text>
					<Text className="text-lg text-muted-foreground">{t('accounts.setup.subtitle')}</Text>
				</View>
				<ProfileFields control={control} onSubmit={submit} />
				<View className="mt-auto gap-1">
					<ErrorNotice error={submitError} className="mb-2" />
					<Button label={t('accounts.setup.submit')} isLoading={isSubmitting} onPress={submit} />
					<Button
						variant="plain"
						label={t('accounts.setup.switchAccount')}
						isLoading={isSigningOut}
						onPress={confirmSignOut}
					/>
				</View>
			</ScrollBody>
		</Screen>
	);
}
