import { codeRequestSchema } from '@curvalis/domain/schemas/user';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { requestCode } from '@/api/signInApi';
import { CurveIllustration } from '@/components/auth/CurveIllustration';
import { PasskeySignInButton } from '@/components/auth/PasskeySignInButton';
import { SignInNotice } from '@/components/auth/SignInNotice';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useApi } from '@/hooks/useApi';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useSession } from '@/hooks/account/useSession';
import { getErrorMessage } from '@/lib/errorMessages';

export function SignInScreen() {
	const { t } = useTranslation();
	const api = useApi();
	const { signOutReason } = useSession();
	const { control, submit, isSubmitting, submitError } = useSchemaForm({
		schema: codeRequestSchema,
		defaultValues: { email: '' },
		async onSubmit({ email }) {
			await requestCode(api, email);
			router.push({ pathname: '/sign-in-code', params: { email } });
		},
	});

	return (
		<Screen>
			<ScrollBody className="w-full max-w-md justify-center gap-6 self-center px-6 pt-6">
				<View className="flex-row items-center gap-3">
					<Logo size={44} />
					<Text className="text-2xl font-bold tracking-tight">{t('common.appName')}</Text>
				</View>
				<CurveIllustration />
				<View className="gap-2">
					<Text variant="title" role="heading">
						{t('accounts.signIn.title')}
					</Text>
					<Text className="text-lg text-muted-foreground">{t('accounts.signIn.subtitle')}</Text>
				</View>
				<View className="gap-3">
					{signOutReason ? <Notice title={getErrorMessage({ code: signOutReason })} /> : null}
					<SignInNotice error={submitError} />
					<FormField
						control={control}
						name="email"
						label={t('accounts.signIn.email')}
						placeholder={t('accounts.signIn.emailPlaceholder')}
						keyboardType="email-address"
						autoComplete="email"
						autoCapitalize="none"
						autoCorrect={false}
						returnKeyType="send"
						onSubmitEditing={submit}
						inputClassName="min-h-12"
					/>
					<Button
						label={submitError ? t('common.retry') : t('accounts.signIn.sendCode')}
						isLoading={isSubmitting}
						onPress={submit}
					/>
					<PasskeySignInButton />
					<Text variant="secondary" className="px-4 text-center">
						{t('accounts.signIn.footnote')}
					</Text>
				</View>
			</ScrollBody>
		</Screen>
	);
}
