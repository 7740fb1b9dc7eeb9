import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { BottomDialog } from '@/components/ui/BottomDialog';
import { GroupedCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RadioRow } from '@/components/ui/RadioRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

/**
 * A chip that shows `valueLabel`, or `label` while the filter is off, and opens `options` above
 * `children`. An option is `{ key, onSelect }` and the props of its RadioRow.
 */
export function FilterButton({ label, valueLabel, options, children }) {
	const { haptics } = useServices();
	const [isOpen, setIsOpen] = useState(false);

	function renderOption({ key, onSelect, ...rowProps }) {
		function selectOption() {
			haptics.notifySelection();
			setIsOpen(false);
			onSelect();
		}
		return <RadioRow key={key} onPress={selectOption} {...rowProps} />;
	}

	return (
		<>
			<Pressable
				role="button"
				aria-label={valueLabel ? `${label}, ${valueLabel}` : label}
				onPress={() => setIsOpen(true)}
				className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
			>
				<View
					className={twMerge(
						'min-h-9 flex-row items-center gap-1 rounded-full pl-3 pr-2',
						valueLabel ? 'bg-foreground' : 'bg-card',
					)}
				>
					<Text
						numberOfLines={1}
						className={twMerge('shrink text-[14px] font-medium', valueLabel && 'text-background')}
					>
						{valueLabel ?? label}
					</Text>
					<Icon name="chevron-down" size={14} color={valueLabel ? 'background' : 'foreground'} />
				</View>
			</Pressable>
			<BottomDialog title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				<GroupedCard role="radiogroup" aria-label={label}>
					{options.map(renderOption)}
				</GroupedCard>
				{children}
			</BottomDialog>
		</>
	);
}
