import { useTranslation } from 'react-i18next';
import { DeleteAccountForm } from '@/components/account/DeleteAccountForm';
import { OwnedSpaces } from '@/components/account/OwnedSpaces';
import { GroupedCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useSpaces } from '@/hooks/spaces/useSpaces';

const EFFECT_ICONS = {
	profile: 'person-remove-outline',
	records: 'folder-open-outline',
	subscription: 'card-outline',
};

export function DeleteAccountScreen() {
	const { t } = useTranslation();
	const { spaces } = useSpaces();
	const ownedSpaces = spaces.filter(({ role }) => role === 'owner');
	const canDelete = ownedSpaces.length === 0;

	return (
		<Screen>
			<ScreenHeader title={t('security.deletion.title')} />
			<ScrollBody>
				{canDelete ? (
					<Notice tone="destructive" title={t('security.deletion.warning')} />
				) : (
					<OwnedSpaces spaces={ownedSpaces} />
				)}
				<Section title={t('security.deletion.effects.title')}>
					<GroupedCard>
						{Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
							<ListRow
								key={effect}
								leading={<Icon name={icon} size={22} />}
								title={t(`security.deletion.effects.${effect}.title`)}
								subtitle={t(`security.deletion.effects.${effect}.message`)}
							/>
						))}
					</GroupedCard>
				</Section>
				{canDelete ? <DeleteAccountForm /> : null}
			</ScrollBody>
		</Screen>
	);
}
