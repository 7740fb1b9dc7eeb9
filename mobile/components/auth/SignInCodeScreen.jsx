import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from '@/components/auth/CodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SignInNotice } from '@/components/auth/SignInNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useSignInCode } from '@/hooks/account/useSignInCode';

export function SignInCodeScreen({ email }) {
	const { t } = useTranslation();
	const form = useSignInCode(email);

	return (
		<Screen>
			<View className="w-full max-w-md flex-1 self-center px-2">
				<ScreenHeader title={t('accounts.code.title')} />
				<ScrollBody className="gap-4 pt-2">
					<View>
						<Text className="text-lg text-muted-foreground">{t('accounts.code.sentTo')}</Text>
						<Text variant="rowTitle">{email}</Text>
					</View>
					<SignInNotice error={form.requestError} />
					<CodeField
						autoFocus
						label={t('accounts.code.label')}
						hint={t('accounts.code.hint')}
						value={form.code}
						error={form.fieldError}
						onChange={form.changeCode}
					/>
					<View className="gap-1">
						<Button
							label={form.requestError && form.code ? t('common.retry') : t('accounts.code.submit')}
							isLoading={form.isSubmitting}
							onPress={form.submitCode}
						/>
						<ResendCodeButton onResend={form.resendCode} onError={form.showError} />
					</View>
				</ScrollBody>
			</View>
		</Screen>
	);
}
