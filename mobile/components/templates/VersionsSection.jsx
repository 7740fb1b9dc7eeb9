import { listBypassedVersions } from '@curvalis/domain/templates/templateFamilies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Badge } from '@/components/ui/Badge';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useMemberName } from '@/hooks/spaces/useMemberName';
import { openScoreAbout } from '@/lib/evaluations/evaluationNavigation';
import { formatDate } from '@/lib/formatDate';
import { formatTemplateSize } from '@/lib/templates/formatTemplate';

function VersionRow({ template, latest, actions, canEdit }) {
	const { t } = useTranslation();
	const getMemberName = useMemberName();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const title = t('templates.version', { version: template.version });
	const byline = `${formatDate(template.createdAt)} · ${getMemberName(template.authorId)}`;
	const isInUse = !latest.archivedAt;
	const currentBadge =
		template === latest && isInUse ? <Badge tone="success" label={t('templates.current')} /> : null;
	const createAction = (labelKey, icon, action) => ({
		label: t(labelKey),
		icon,
		onPress: () => action(template),
	});
	const menuActions = [
		isInUse && createAction('templates.run', 'clipboard-outline', actions.runVersion),
		createAction('scores.about.title', 'information-circle-outline', openScoreAbout),
		canEdit &&
			isInUse &&
			createAction('templates.editVersion', 'create-outline', actions.editVersion),
		canEdit && createAction('templates.copy', 'copy-outline', actions.copyVersion),
	];

	return (
		<>
			<ListRow
				title={title}
				subtitle={`${byline}\n${formatTemplateSize(template)}`}
				trailing={template.versionNumber ? currentBadge : <PendingBadge />}
				onPress={() => setIsMenuOpen(true)}
			/>
			<ActionMenu
				title={title}
				actions={menuActions.filter(Boolean)}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
			/>
		</>
	);
}

/** `actions` is the result of `useTemplateActions`. */
export function VersionsSection({ family, actions, canEdit }) {
	const { t } = useTranslation();
	const { latest, versions } = family;
	const bypassedNumbers = listBypassedVersions(family).map(({ version }) => version);

	return (
		<Section title={t('templates.versions')} footnote={t('templates.versionsHint')}>
			{bypassedNumbers.length > 0 ? (
				<Notice
					tone="warning"
					icon="git-branch-outline"
					title={t('templates.bypassed', {
						version: latest.version,
						count: bypassedNumbers.length,
						versions: bypassedNumbers.join(', '),
					})}
				/>
			) : null}
			<GroupedCard>
				{versions.map((template) => (
					<VersionRow
						key={template.id}
						template={template}
						latest={latest}
						actions={actions}
						canEdit={canEdit}
					/>
				))}
			</GroupedCard>
		</Section>
	);
}
