import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/sync/DraftNotice';
import { Notice } from '@/components/ui/Notice';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { formatRange } from '@/lib/evaluations/formatRange';
import { formatTotalRange } from '@/lib/templates/formatTemplate';

/** Says that `template`, the latest version, is not the one being edited. */
export function NewerVersionNotice({ template }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	if (!template) return null;
	const { version, authorId } = template;
	return (
		<Notice
			tone="warning"
			title={t('templateForm.newerVersion.title', { version, name: getMemberName(authorId) })}
			message={t('templateForm.newerVersion.message')}
		/>
	);
}

/** The `warnings` of `checkFormValues`. The parent sets the gap. */
export function ScoringWarnings({ editor: { check, values } }) {
	const { t } = useTranslation();
	const { range } = values.original;
	return check.warnings.map((code) => (
		<Notice
			key={code}
			tone="warning"
			title={t(`templateForm.warnings.${code}.title`)}
			message={t(`templateForm.warnings.${code}.message`, {
				oldRange: formatRange({ from: range?.min, to: range?.max }),
				newRange: formatTotalRange(check.definition),
			})}
		/>
	));
}

/** The notices at the top of each tab. The parent sets the gap. */
export function FormNotices({ editor, newerVersion }) {
	return (
		<>
			<DraftNotice draftForm={editor} />
			<NewerVersionNotice template={newerVersion} />
		</>
	);
}
