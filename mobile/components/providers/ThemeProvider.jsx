import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES } from '@/constants/palette';
import { useAppearanceSetting } from '@/hooks/account/useAppearanceSetting';
import { ThemeContext } from '@/hooks/ui/useTheme';

function buildNavigationTheme(baseTheme, colors) {
	const { tint, background, foreground, border } = colors;
	return {
		...baseTheme,
		colors: {
			...baseTheme.colors,
			primary: tint,
			background,
			card: background,
			text: foreground,
			border,
		},
	};
}

const NAVIGATION_THEMES = {
	light: buildNavigationTheme(DefaultTheme, PALETTES.light),
	dark: buildNavigationTheme(DarkTheme, PALETTES.dark),
};
const COLOR_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

export function ThemeProvider({ children }) {
	const [appearance, setAppearance] = useAppearanceSetting();
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const scheme = appearance === 'system' ? systemScheme : appearance;

	// Keyboards, pickers and share sheets follow the native colour scheme, not the palette.
	useEffect(() => {
		colorScheme.set(appearance);
	}, [appearance]);

	const theme = useMemo(
		() => ({ colors: PALETTES[scheme], scheme, appearance, setAppearance }),
		[scheme, appearance, setAppearance],
	);

	return (
		<ThemeContext value={theme}>
			<NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
				<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
				<View className="flex-1 bg-background" style={COLOR_VARIABLES[scheme]}>
					{children}
				</View>
			</NavigationThemeProvider>
		</ThemeContext>
	);
}
