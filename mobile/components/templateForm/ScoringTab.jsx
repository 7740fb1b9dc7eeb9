import { TOTAL_KEY } from '@curvalis/domain/scoring/buildScope';
import { hasTotal } from '@curvalis/domain/scoring/scales';
import { getReferencedKeys, listCalculationParts } from '@curvalis/domain/templates/calculation';
import { useTranslation } from 'react-i18next';
import { AlertsSection } from '@/components/templateForm/AlertsSection';
import { BandSections } from '@/components/templateForm/BandSections';
import { CalculationSection } from '@/components/templateForm/CalculationSection';
import { ScoringWarnings } from '@/components/templateForm/FormNotices';
import { RangeCard } from '@/components/templateForm/RangeCard';
import { TotalFields } from '@/components/templateForm/TotalFields';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';

export function ScoringTab({ editor, notices, onOpenStep }) {
	const { t } = useTranslation();
	const { values, check, setScoring } = editor;
	const { scoring } = values;
	const isTotalOptional =
		listCalculationParts(values).length === 0 && !getReferencedKeys(values).has(TOTAL_KEY);

	return (
		<ScrollBody>
			{notices}
			{check.limits ? <RangeCard check={check} /> : null}
			{scoring.hasTotal && !check.limits ? (
				<Notice title={t('templateForm.scoring.needsItems')} />
			) : null}
			<ScoringWarnings editor={editor} />
			{hasTotal(check.definition) ? (
				<>
					<BandSections editor={editor} onOpenStep={onOpenStep} />
					<TotalFields editor={editor} />
				</>
			) : null}
			<CalculationSection editor={editor} />
			<AlertsSection editor={editor} />
			{isTotalOptional ? (
				<Card className="mt-1.5">
					<SwitchRow
						title={t('templateForm.scoring.hasTotal')}
						subtitle={t('templateForm.scoring.hasTotalHint')}
						value={scoring.hasTotal}
						onChange={(isOn) => setScoring({ ...scoring, hasTotal: isOn })}
					/>
				</Card>
			) : null}
		</ScrollBody>
	);
}
