import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useClient } from '@/hooks/useClient';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useLockState } from '@/hooks/account/useLockState';
import { useSession } from '@/hooks/account/useSession';

function LockedLogo() {
	return (
		<View className="mb-5">
			<Logo size={88} />
			<View className="absolute -bottom-3 -right-3 h-11 w-11 items-center justify-center rounded-full border-4 border-background bg-foreground">
				<Icon name="lock-closed" size={18} color="background" />
			</View>
		</View>
	);
}

export function LockScreen({ unlockAction }) {
	const { t } = useTranslation();
	const { user } = useSession();
	const { hasPasscode } = useLockState();
	const isConnected = useIsConnected();
	const signInAction = useAsyncAction(useClient().requireSignIn);

	return (
		<Screen>
			<ScrollBody className="w-full max-w-md self-center px-6 pb-3">
				<View className="grow items-center justify-center gap-2 py-4">
					<LockedLogo />
					<Text variant="title" role="heading" className="text-center">
						{t('security.lock.title')}
					</Text>
					<Text className="text-center text-lg text-muted-foreground">
						{t(hasPasscode ? 'security.lock.message' : 'security.lock.noPasscodeMessage')}
					</Text>
				</View>
				<ErrorNotice error={unlockAction.error ?? signInAction.error} />
				<Card>
					<ListRow
						leading={<Avatar name={user.displayName} />}
						title={user.displayName ?? user.email}
						subtitle={user.displayName ? user.email : null}
					/>
				</Card>
				{hasPasscode ? (
					<Button
						icon="lock-open"
						label={t('security.lock.unlock')}
						isLoading={unlockAction.isRunning}
						onPress={() => unlockAction.run()}
					/>
				) : (
					<OfflineNotice title={t('accounts.signIn.connectionNeeded')} />
				)}
				<Button
					variant={hasPasscode ? 'plain' : 'primary'}
					label={t('security.lock.signIn')}
					disabled={!isConnected}
					isLoading={signInAction.isRunning}
					onPress={() => signInAction.run()}
				/>
			</ScrollBody>
		</Screen>
	);
}
