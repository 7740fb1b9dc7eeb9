import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/hooks/ui/useTheme';

// The largest glyph still fits a 44 pt button.
const MAX_FONT_SCALE = 1.3;

/** A decorative Ionicons glyph. `color` is a palette key. */
export function Icon({ name, size = 20, color = 'muted-foreground' }) {
	const { colors } = useTheme();
	return (
		<Ionicons
			name={name}
			size={size}
			color={colors[color]}
			allowFontScaling
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			aria-hidden
		/>
	);
}
