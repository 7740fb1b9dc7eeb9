import * as AlertDialogPrimitive from '@rn-primitives/alert-dialog';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';

/**
 * A question that must be answered; open while mounted. `useConfirm` shows one without `children`.
 */
export function AlertDialog({
	title,
	message,
	confirmLabel,
	alternativeLabel,
	cancelLabel,
	isDestructive = false,
	onConfirm,
	onAlternative,
	onCancel,
	children,
}) {
	const { t } = useTranslation();
	return (
		<Overlay>
			<AlertDialogPrimitive.Root
				open
				onOpenChange={() => onCancel()}
				accessibilityViewIsModal
				style={StyleSheet.absoluteFill}
			>
				<ScrollView
					className="flex-1 bg-scrim"
					contentContainerClassName="grow items-center justify-center px-6 py-16"
				>
					<View className="w-full max-w-sm rounded-2xl border border-border bg-background p-5">
						<AlertDialogPrimitive.Content aria-modal>
							<View className="gap-2">
								<AlertDialogPrimitive.Title asChild>
									<Text variant="heading">{title}</Text>
								</AlertDialogPrimitive.Title>
								<AlertDialogPrimitive.Description asChild>
									<Text className="mb-2 text-muted-foreground">{message}</Text>
								</AlertDialogPrimitive.Description>
								{children}
								<Button
									variant={isDestructive ? 'destructive' : 'primary'}
									label={confirmLabel}
									onPress={() => onConfirm()}
								/>
								{onAlternative ? (
									<Button
										variant="secondary"
										label={alternativeLabel}
										onPress={() => onAlternative()}
									/>
								) : null}
								<Button
									variant="secondary"
									label={cancelLabel ?? t('common.cancel')}
									onPress={() => onCancel()}
								/>
							</View>
						</AlertDialogPrimitive.Content>
					</View>
				</ScrollView>
			</AlertDialogPrimitive.Root>
		</Overlay>
	);
}
