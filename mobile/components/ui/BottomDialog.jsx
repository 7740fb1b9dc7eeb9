import * as DialogPrimitive from '@rn-primitives/dialog';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';

const MAX_HEIGHT_RATIO = 0.65;

/** A panel at the bottom of the screen for a menu or a picker. Typing belongs in a Sheet. */
export function BottomDialog({ title, isOpen, onClose, children }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();
	if (!isOpen) return null;

	return (
		<Overlay>
			<DialogPrimitive.Root
				open
				onOpenChange={() => onClose()}
				accessibilityViewIsModal
				style={StyleSheet.absoluteFill}
			>
				<View className="flex-1 bg-scrim">
					<Pressable
						accessible={false}
						focusable={false}
						onPress={() => onClose()}
						className="flex-1"
					/>
					<View
						className="w-full max-w-lg self-center rounded-t-3xl bg-background"
						style={{ paddingBottom: insets.bottom }}
					>
						<DialogPrimitive.Content>
							<View className="flex-row items-center py-2 pl-5 pr-2">
								<DialogPrimitive.Title asChild>
									<Text variant="rowTitle" className="flex-1">
										{title}
									</Text>
								</DialogPrimitive.Title>
								<IconButton
									icon="close-circle"
									size={28}
									color="muted-foreground"
									label={t('common.close')}
									onPress={() => onClose()}
								/>
							</View>
							<ScrollView
								style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
								contentContainerClassName="gap-2.5 px-4 pb-4"
							>
								{children}
							</ScrollView>
						</DialogPrimitive.Content>
					</View>
				</View>
			</DialogPrimitive.Root>
		</Overlay>
	);
}
