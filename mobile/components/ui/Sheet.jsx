import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/lib/navigateBack';

/**
 * The root of a page sheet: close, title and, with `onSave`, Save. `error` is a failed save, shown
 * above the content. `children` is usually a ScrollBody or a list, then an optional BottomBar.
 */
export function Sheet({
	title,
	subtitle,
	onClose = navigateBack,
	onSave,
	saveLabel,
	isSaving = false,
	error,
	children,
}) {
	const { t } = useTranslation();
	return (
		<Screen>
			<View className="flex-row items-center gap-1 px-4 pb-2 pt-3">
				<View className="min-w-12">
					<IconButton
						icon="close-circle"
						size={30}
						color="muted-foreground"
						label={t('common.close')}
						onPress={() => onClose()}
						className="-ml-2"
					/>
				</View>
				<View className="flex-1">
					<Text variant="rowTitle" role="heading" numberOfLines={2} className="text-center">
						{title}
					</Text>
					{subtitle ? (
						<Text variant="secondary" className="text-center">
							{subtitle}
						</Text>
					) : null}
				</View>
				<View className="min-w-12 items-end">
					{isSaving ? <Spinner /> : null}
					{onSave && !isSaving ? (
						<Button
							variant="plain"
							label={saveLabel ?? t('common.save')}
							onPress={() => onSave()}
						/>
					) : null}
				</View>
			</View>
			<ErrorNotice error={error} className="mx-4 mb-2" />
			{children}
		</Screen>
	);
}
