import { IconButton } from '@/components/ui/IconButton';

/** Bottom padding that lets a list scroll clear of the AddButton. */
export const ADD_BUTTON_CLEARANCE = 96;

export function AddButton({ label, onPress }) {
	return (
		<IconButton
			icon="add"
			label={label}
			color="primary-foreground"
			size={30}
			onPress={onPress}
			className="absolute bottom-5 right-5 h-14 w-14 rounded-full bg-primary active:opacity-80"
			style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }}
		/>
	);
}
