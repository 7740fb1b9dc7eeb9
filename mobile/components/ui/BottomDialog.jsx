import * as DialogPrimitive from '@rn-primitives/dialog';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

const MAX_HEIGHT_RATIO = 0.65;

/** A menu or a picker: at the bottom of a phone, centred on a tablet. Typing belongs in a Sheet. */
export function BottomDialog({ title, isOpen, onClose, children }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { height } = useWindowDimensions();
	const { isTablet } = useWindowLayout();
	if (!isOpen) return null;

	return (
		<Overlay>
			<DialogPrimitive.Root
				open
				onOpenChange={() => onClose()}
				accessibilityViewIsModal
				style={StyleSheet.absoluteFill}
			>
				<View className={twMerge('flex-1 bg-scrim', isTablet ? 'justify-center' : 'justify-end')}>
					<Pressable
						accessible={false}
						tabIndex={-1}
						onPress={() => onClose()}
						style={StyleSheet.absoluteFill}
					/>
					<View
						className={twMerge(
							'w-full max-w-lg self-center rounded-t-3xl bg-background',
							isTablet && 'rounded-b-3xl border border-border',
						)}
						style={{ paddingBottom: isTablet ? 0 : insets.bottom }}
					>
						<DialogPrimitive.Content>
							<View className="flex-row items-center py-2 pl-5 pr-2">
								{/* The native Title ignores `asChild` and nests its child, which then cannot flex. */}
								<View className="flex-1">
									<DialogPrimitive.Title asChild>
										<Text variant="rowTitle">{title}</Text>
									</DialogPrimitive.Title>
								</View>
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
