import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import PdfPages from '@/components/pdf/PdfPages';
import { ErrorState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

/** A prop crosses to the web view on every render, so the web view asks for the file in parts. */
const PART_LENGTH = 1024 * 1024;
const WEB_VIEW_PROPS = {
	style: { flex: 1 },
	contentInsetAdjustmentBehavior: 'never',
	// On iOS, only react-native-webview lets the page fetch its bundled image decoders by file URL.
	useExpoDOMWebView: Platform.OS !== 'ios',
};

/** Fills its parent with the pages of the PDF `base64`. Give it a new `key` for another PDF. */
export function PdfViewer({ base64 }) {
	const { t } = useTranslation();
	const [position, setPosition] = useState(null);
	const [errorCode, setErrorCode] = useState(null);

	if (errorCode) {
		return (
			<ScrollBody>
				<ErrorState error={{ code: errorCode }} />
			</ScrollBody>
		);
	}
	return (
		<View className="flex-1 bg-card">
			<PdfPages
				dom={WEB_VIEW_PROPS}
				partCount={Math.ceil(base64.length / PART_LENGTH)}
				readPart={async (index) => base64.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)}
				onPosition={async (newPosition) => setPosition(newPosition)}
				onError={async (code) => setErrorCode(code)}
			/>
			{position ? (
				<View className="absolute bottom-3 self-center rounded-full border border-border bg-card px-3 py-1">
					<Text className="text-sm font-medium">
						{t('documents.viewer.pagePosition', position)}
					</Text>
				</View>
			) : (
				<View className="absolute inset-0 items-center justify-center">
					<Spinner size="large" />
				</View>
			)}
		</View>
	);
}
