import { createAccountDeletionSchema } from '@curvalis/domain/schemas/accountDeletion';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useClient } from '@/hooks/useClient';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useSession } from '@/hooks/account/useSession';
import { useUnsentWorkWarning } from '@/hooks/sync/useUnsentWorkWarning';

export function DeleteAccountForm() {
	const { t } = useTranslation();
	const { user } = useSession();
	const { deleteAccount } = useClient();
	const unsentWorkWarning = useUnsentWorkWarning();
	const { control, submit, isSubmitting, submitError } = useSchemaForm({
		schema: createAccountDeletionSchema(user.email),
		defaultValues: { email: '' },
		onSubmit: ({ email }) => deleteAccount(email),
	});

	return (
		<View className="mt-1.5 gap-3">
			{unsentWorkWarning ? (
				<Notice
					tone="warning"
					title={t('security.deletion.unsentWork')}
					message={unsentWorkWarning}
				/>
			) : null}
			<FormField
				control={control}
				name="email"
				label={t('security.deletion.email')}
				hint={user.email}
				keyboardType="email-address"
				autoComplete="off"
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="done"
			/>
			{submitError ? (
				<ErrorNotice error={submitError} />
			) : (
				<OfflineNotice title={t('security.deletion.connectionNeeded')} />
			)}
			<Button
				variant="destructive"
				label={t('security.deletion.confirm')}
				isLoading={isSubmitting}
				onPress={submit}
			/>
		</View>
	);
}
