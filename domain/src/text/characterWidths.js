// Widths are in ems.

/** The wider of Helvetica (iOS) and Roboto (Android), rounded up. Arial has Helvetica's widths. */
const REGULAR_WIDTH_GROUPS = [
	[0.25, "'ijl‘’і"],
	[0.29, ' \u00a0!,.:;I[]|·łıΙ'],
	[0.35, '()-`frt{}ι'],
	[0.4, '"“”•°²³'],
	[0.46, '*/\\г'],
	[0.53, '^cksvxyzγζνξτзстух'],
	[0.58, '₀₁₂₃₄¹⁴⁶⁹$0123456789?JL_abdeghnopqu«»±÷≤≥µ€þŁΓαδεηθκλμορςυχГабвеикнопрчьэяє'],
	[0.63, '−≈#+<=>FTZ×£ßøđðΖΣΤβσЗТдлцъ'],
	[0.69, '&ABEKPSVXY~–ΑΒΕΚΛΞΡΥΧπАБВЕКРУХЧЬ'],
	[0.74, 'CDHNRUĐΔΗΝΠφψИЛНПСЦЭЯ'],
	[0.8, 'GOQwØΘΟΦΩДОФЪжмы'],
	[0.9, '¼½¾%MmæΜΨωМЫфшщю'],
	[1.05, '←↑→↓@W—…œÆŒЖШЩЮ'],
];

const BOLD_WIDTH_GROUPS = [
	[0.29, " \u00a0',ijl|‘’ıі"],
	[0.35, '!.:;I[]`t·łΙι'],
	[0.4, '()-/fr{}•°²³'],
	[0.46, '*\\г'],
	[0.53, '"z“”ζςτзт'],
	[0.58, '₀₁₂₃₄¹⁴⁶⁹$0123456789J_aceksvxy«»±÷≤≥€γελνξχГаексухэє'],
	[0.63, '−≈#+<=>?FLTZ^bdghnopqu×µ£øðþŁΓΖΣΤαβδηθκμορυЗТбвинопрцчья'],
	[0.69, 'EPSVXY~–ßđΕΛΞΡΥΧσЕКРУХдл'],
	[0.74, '&ABCDHKNRUĐΑΒΔΗΚΝΠАБВИЛНПСЧЬЭЯъ'],
	[0.8, 'GOQwØΘΟπφψДОЦм'],
	[0.9, '¼½¾%MmæΜΦΨΩωМФЪжфшыю'],
	[1.05, '←↑→↓@W—…œÆŒЖШЩЫЮщ'],
];

function indexByCharacter(widthGroups) {
	return new Map(
		widthGroups.flatMap(([width, text]) => [...text].map((character) => [character, width])),
	);
}

export const REGULAR_WIDTHS = indexByCharacter(REGULAR_WIDTH_GROUPS);
export const BOLD_WIDTHS = indexByCharacter(BOLD_WIDTH_GROUPS);

/** Chinese, Japanese and Korean characters, which are at most 1 em wide in every font. */
export const FULL_WIDTH_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uac00-\ud7a3\uff01-\uff60]/;

/** Averages, for scripts whose widths depend on the font and on the adjacent letters. */
export const AVERAGE_WIDTHS = [
	// Marks and invisible formatting
	[0, /[\p{Mn}\p{Cf}]/u],
	// The narrow letters of Hebrew and Arabic
	[0.28, /[\u05d5\u05d9\u05df\u0622\u0623\u0625\u0627\u0644]/],
	// Arabic
	[0.5, /[\u0600-\u06ff]/],
	// Armenian, Hebrew, Devanagari to Gujarati, Thai and Lao
	[0.57, /[\u0530-\u05ff\u0904-\u0aff\u0e00-\u0eff]/],
	// Emoji
	[1.2, /[\u2600-\u27bf\u{1f300}-\u{1faff}]/u],
];
export const DEFAULT_AVERAGE_WIDTH = 0.8;
