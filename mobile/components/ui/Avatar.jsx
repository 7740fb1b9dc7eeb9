import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FILLED_TONE, TONES } from '@/constants/tones';

const SIZES = {
	medium: { circle: 'h-10 w-10', text: 'text-sm', iconSize: 20 },
	large: { circle: 'h-12 w-12', text: 'text-lg', iconSize: 24 },
	huge: { circle: 'h-[72px] w-[72px]', text: 'text-2xl', iconSize: 32 },
};

const TITLE_PATTERN = /^(dr|prof|pr)\.?\s+/i;

function getInitials(name) {
	const initials = name
		.trim()
		.replace(TITLE_PATTERN, '')
		.split(/\s+/)
		.map(([firstCharacter = '']) => firstCharacter);
	return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
}

/** A circle with the initials of `name` ("Hélène Moreau"), or with `icon` when there is no name. */
export function Avatar({
	name,
	icon = 'person',
	size = 'medium',
	tone = 'tint',
	isFilled = false,
}) {
	const colors = isFilled ? FILLED_TONE : TONES[tone];
	const { circle, text, iconSize } = SIZES[size];
	return (
		<View
			aria-hidden
			className={twMerge('items-center justify-center rounded-full', circle, colors.surface)}
		>
			{name ? (
				<Text allowFontScaling={false} className={twMerge('font-semibold', text, colors.text)}>
					{getInitials(name)}
				</Text>
			) : (
				<Icon name={icon} size={iconSize} color={colors.color} />
			)}
		</View>
	);
}
