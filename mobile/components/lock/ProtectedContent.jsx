import { View } from 'react-native';
import { useLockState } from '@/hooks/account/useLockState';

const VISIBLE_STYLE = { flex: 1 };
const HIDDEN_STYLE = { flex: 1, opacity: 0, pointerEvents: 'none' };

/**
 * Hides `children` from sight, touch and screen readers while the app is locked, and keeps their
 * state. They are hidden in the background too, so that nothing shows before the lock is checked.
 */
export function ProtectedContent({ children }) {
	const { isLocked, isInBackground } = useLockState();
	const isHidden = isLocked || isInBackground;
	return (
		<View
			collapsable={false}
			aria-hidden={isHidden}
			style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}
		>
			{children}
		</View>
	);
}
