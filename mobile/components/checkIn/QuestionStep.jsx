import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { ItemInput } from '@/components/answers/ItemInput';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { formatItemHelp } from '@/lib/templates/formatTemplate';

// Keeps the focused field above the buttons, which move with the keyboard.
const KEYBOARD_OFFSET = 150;

function QuestionHeading({ template, form }) {
	const { t } = useTranslation();
	const { item, index, itemCount, side } = form;
	const position = [
		t('checkIn.position', { position: index + 1, itemCount }),
		side && t(`checkIn.side.${side}`),
		!item.required && t('common.optional'),
	]
		.filter(Boolean)
		.join(' · ');
	const help = formatItemHelp(item);

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(`${position}. ${item.label}`);
	}, [position, item.label]);

	return (
		<View className="mb-2 gap-2">
			<Text className="font-semibold text-tint">{position}</Text>
			{template.instructions ? (
				<Text className="text-lg text-muted-foreground">{template.instructions}</Text>
			) : null}
			<Text role="heading" className="text-2xl font-bold">
				{item.label}
			</Text>
			{help ? <Text className="text-lg text-muted-foreground">{help}</Text> : null}
		</View>
	);
}

/** Returns the key, under `checkIn.errors`, of the problem that no field shows. */
function getNoticeCode({ errorCode, formErrorCode, save, draftError }) {
	if (errorCode === 'required') return errorCode;
	return formErrorCode ?? (save.error || draftError ? 'not_saved' : null);
}

export function QuestionStep({ template, form }) {
	const { t } = useTranslation();
	const { item, index, itemCount, errorCode } = form;
	const noticeCode = getNoticeCode(form);
	useBackButton(form.showPrevious);

	return (
		<>
			<ProgressBar label={t('evaluations.live.progress')} progress={(index + 1) / itemCount} />
			<ScrollBody key={item.key} keyboardOffset={KEYBOARD_OFFSET} className="px-5 pt-5">
				<QuestionHeading template={template} form={form} />
				<ItemInput
					isCheckIn
					item={item}
					input={form.input}
					errorCode={errorCode === 'required' ? undefined : errorCode}
					onChange={form.changeInput}
				/>
			</ScrollBody>
			{noticeCode ? (
				<Notice
					role="alert"
					aria-live="polite"
					tone="warning"
					title={t(`checkIn.errors.${noticeCode}`)}
					className="mx-5 my-2.5"
				/>
			) : null}
			<KeyboardStickyView>
				<BottomBar className="px-5">
					<Button
						isLarge
						variant="secondary"
						label={t('common.back')}
						onPress={form.showPrevious}
					/>
					<Button
						isLarge
						label={t(index === itemCount - 1 ? 'checkIn.finish' : 'checkIn.next')}
						isLoading={form.save.isRunning}
						onPress={form.showNext}
						className="flex-1"
					/>
				</BottomBar>
			</KeyboardStickyView>
		</>
	);
}
