import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { DetailsTab } from '@/components/templateForm/DetailsTab';
import { FormBar } from '@/components/templateForm/FormBar';
import { FormNotices } from '@/components/templateForm/FormNotices';
import { FormStep } from '@/components/templateForm/FormStep';
import { ItemsTab } from '@/components/templateForm/ItemsTab';
import { PublishDialog } from '@/components/templateForm/PublishDialog';
import { ScoringTab } from '@/components/templateForm/ScoringTab';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TabStrip } from '@/components/ui/TabStrip';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { useServices } from '@/hooks/useServices';
import { useTemplateFamily } from '@/hooks/templates/useTemplateFamilies';
import { useTemplateForm } from '@/hooks/templates/useTemplateForm';

const TABS = {
	details: { Content: DetailsTab, fields: ['title', 'description', 'population', 'instructions'] },
	items: { Content: ItemsTab, fields: ['items'] },
	scoring: { Content: ScoringTab, fields: ['bands', 'unit'] },
};
const TAB_NAMES = Object.keys(TABS);

function isTabInvalid(tabName, check) {
	if (tabName === 'scoring' && check.bandProblems.length > 0) return true;
	return TABS[tabName].fields.some(check.getErrorCode);
}

/** The template builder. Its props are those of `useTemplateForm`. */
export function TemplateForm({ baseTemplate, sourceTemplate, draftKey }) {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { requirePremium } = usePaywall('templates');
	const editor = useTemplateForm({ baseTemplate, sourceTemplate, draftKey });
	const latest = useTemplateFamily(baseTemplate?.familyId)?.latest;
	const [tabName, setTabName] = useState('details');
	// Null, or the props of FormStep.
	const [step, setStep] = useState(null);
	const [isConfirming, setIsConfirming] = useState(false);
	const [invalidTabName, setInvalidTabName] = useState(null);
	const { check, form, values } = editor;
	const { Content } = TABS[tabName];
	const newerVersion = latest?.id === baseTemplate?.id ? undefined : latest;

	function showErrors() {
		const firstTabName = TAB_NAMES.find((name) => isTabInvalid(name, check)) ?? tabName;
		haptics.notifyError();
		setInvalidTabName(firstTabName);
		setTabName(firstTabName);
	}

	function openStep(newStep) {
		Keyboard.dismiss();
		setStep(newStep);
	}

	function confirmPublish() {
		Keyboard.dismiss();
		if (latest && !newerVersion && !editor.isDirty) editor.leaveForm();
		else if (check.bandProblems.length > 0) showErrors();
		else requirePremium(() => setIsConfirming(true));
	}

	function publishTemplate() {
		setIsConfirming(false);
		editor.submit();
	}

	return (
		<View className="flex-1">
			<View className="flex-1" aria-hidden={step !== null}>
				<Sheet
					title={values.title.trim() || t('templates.new.title')}
					subtitle={t('templateForm.subtitle', { version: (latest?.version ?? 0) + 1 })}
					saveLabel={t('templateForm.publish.action')}
					onSave={form.handleSubmit(confirmPublish, showErrors)}
					isSaving={editor.isSubmitting}
					error={editor.submitError}
				>
					<TabStrip
						options={TAB_NAMES.map((value) => ({ value, label: t(`templateForm.tabs.${value}`) }))}
						value={tabName}
						onChange={setTabName}
					/>
					<Content
						editor={editor}
						notices={<FormNotices editor={editor} newerVersion={newerVersion} />}
						onOpenStep={openStep}
					/>
					{tabName === invalidTabName && isTabInvalid(tabName, check) ? (
						<Notice
							role="alert"
							aria-live="polite"
							tone="destructive"
							title={t([
								`templateForm.blocked.${check.getErrorCode(tabName)}`,
								`templateForm.blocked.${tabName}`,
							])}
							className="mx-4 my-2.5"
						/>
					) : null}
					<FormBar
						check={check}
						onPreview={form.handleSubmit(
							(template) => openStep({ name: 'preview', template }),
							showErrors,
						)}
					/>
				</Sheet>
			</View>
			{step ? <FormStep {...step} editor={editor} onOpenStep={openStep} /> : null}
			{isConfirming ? (
				<PublishDialog
					editor={editor}
					latest={latest}
					newerVersion={newerVersion}
					onConfirm={publishTemplate}
					onCancel={() => setIsConfirming(false)}
				/>
			) : null}
		</View>
	);
}
