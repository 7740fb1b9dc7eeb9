import { listScales } from '@curvalis/domain/scoring/scales';
import { useTranslation } from 'react-i18next';
import { BandTable } from '@/components/scores/BandTable';
import { ScoreBadges } from '@/components/scores/ScoreBadges';
import { AdaptedNotice } from '@/components/templates/AdaptedNotice';
import { MissingTemplate } from '@/components/templates/MissingTemplate';
import { VersionsSection } from '@/components/templates/VersionsSection';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { NotSharedState } from '@/components/ui/EmptyState';
import { MenuButton } from '@/components/ui/MenuButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useTemplateActions } from '@/hooks/templates/useTemplateActions';
import { useTemplateFamily } from '@/hooks/templates/useTemplateFamilies';

function TemplateMenu({ template, actions }) {
	const { t } = useTranslation();
	const menuActions = [
		{
			label: t('templates.copy'),
			icon: 'copy-outline',
			onPress: () => actions.copyVersion(template),
		},
		!template.archivedAt && {
			label: t('templates.archive.action'),
			icon: 'archive-outline',
			onPress: actions.archiveTemplate,
		},
	];
	return <MenuButton title={template.title} actions={menuActions.filter(Boolean)} />;
}

function TemplateBar({ template, actions }) {
	const { t } = useTranslation();
	if (template.archivedAt) {
		return (
			<BottomBar>
				<Button
					label={t('templates.unarchive.action')}
					onPress={actions.unarchiveTemplate}
					className="flex-1"
				/>
			</BottomBar>
		);
	}
	return (
		<BottomBar>
			<Button
				variant="secondary"
				label={t('templates.run')}
				onPress={() => actions.runVersion(template)}
				className="flex-1"
			/>
			<Button
				label={t('common.edit')}
				onPress={() => actions.editVersion(template)}
				className="flex-1"
			/>
		</BottomBar>
	);
}

function LoadedTemplate({ family }) {
	const { t } = useTranslation();
	const refreshProps = useRefresh();
	const canEdit = usePermissions().canEdit('evaluations');
	const { latest } = family;
	const actions = useTemplateActions(latest);

	return (
		<Screen>
			<ScreenHeader
				backLabel={t('templates.title')}
				action={canEdit ? <TemplateMenu template={latest} actions={actions} /> : null}
			/>
			<ScrollBody {...refreshProps} className="pt-0">
				<Text role="heading" className="text-2xl font-bold">
					{latest.title}
				</Text>
				<ScoreBadges template={latest} />
				{latest.description ? (
					<Text className="text-muted-foreground">{latest.description}</Text>
				) : null}
				{latest.archivedAt ? (
					<Notice tone="neutral" icon="archive-outline" title={t('templates.archive.notice')} />
				) : null}
				<AdaptedNotice template={latest} />
				<VersionsSection family={family} actions={actions} canEdit={canEdit} />
				{listScales(latest).map((scale) => (
					<BandTable key={scale.key} scale={scale} />
				))}
			</ScrollBody>
			{canEdit ? <TemplateBar template={latest} actions={actions} /> : null}
		</Screen>
	);
}

/** A custom template and its versions. */
export function TemplateScreen({ familyId }) {
	const { canView } = usePermissions();
	const family = useTemplateFamily(familyId);
	if (family) return <LoadedTemplate family={family} />;
	return (
		<Screen>
			<ScreenHeader />
			{canView('evaluations') ? <MissingTemplate /> : <NotSharedState />}
		</Screen>
	);
}
