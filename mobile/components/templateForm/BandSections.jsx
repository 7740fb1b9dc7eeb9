import { MAX_BAND_COUNT } from '@curvalis/domain/schemas/templateParts';
import { sortBands } from '@curvalis/domain/templates/buildDefinition';
import { getBandValues } from '@curvalis/domain/templates/formValues';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { BandProblems } from '@/components/templateForm/BandProblems';
import { BandRow } from '@/components/templateForm/BandRow';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const readFiniteLimit = (limit) => (Number.isFinite(limit) ? limit : null);

/** `group` is the `{ condition, conditionLabel }` that its bands share, or `{}`. */
function BandSection({ editor: { check }, group, onOpenStep }) {
	const { t } = useTranslation();
	const { definition, limits } = check;
	const bands = sortBands(definition.bands).filter(
		({ condition }) => condition === group.condition,
	);
	const problems = check.bandProblems.filter(
		({ condition }) => condition === (group.condition ?? null),
	);
	const canAddBand = definition.bands.length < MAX_BAND_COUNT;
	const fullRange = { from: readFiniteLimit(limits?.min), to: readFiniteLimit(limits?.max) };
	const freeRange = bands.length === 0 ? fullRange : problems.find(({ code }) => code === 'gap');

	function openNewBand({ from, to } = {}) {
		const newEntry = getBandValues({ ...group, from, to });
		onOpenStep({ name: 'band', index: definition.bands.length, newEntry });
	}

	function renderBand(band) {
		const index = definition.bands.indexOf(band);
		return (
			<BandRow
				key={index}
				band={band}
				isValid={!check.getErrorCode(`bands.${index}`)}
				onPress={() => onOpenStep({ name: 'band', index })}
			/>
		);
	}

	return (
		<Section
			title={[t('fields.labels.bands'), group.conditionLabel].filter(Boolean).join(' · ')}
			footnote={bands.length === 0 ? t('templateForm.bands.hint') : undefined}
		>
			<BandProblems problems={problems} onFillGap={canAddBand ? openNewBand : undefined} />
			<GroupedCard>
				{bands.map(renderBand)}
				{canAddBand ? (
					<ListRow
						icon="add-circle-outline"
						tone="tint"
						title={t('templateForm.bands.add')}
						onPress={() => openNewBand(freeRange)}
					/>
				) : null}
			</GroupedCard>
		</Section>
	);
}

/** The bands of the total, with one section per condition. The parent sets the gap. */
export function BandSections({ editor, onOpenStep }) {
	const groups = uniqBy(editor.values.bands, 'condition').map((band) =>
		pick(band, 'condition', 'conditionLabel'),
	);
	return (groups.length > 0 ? groups : [{}]).map((group) => (
		<BandSection
			key={group.condition ?? ''}
			editor={editor}
			group={group}
			onOpenStep={onOpenStep}
		/>
	));
}
