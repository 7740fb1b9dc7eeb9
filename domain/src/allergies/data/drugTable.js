import classes from './classes.json' with { type: 'json' };
import crossReactions from './crossReactions.json' with { type: 'json' };
import anaesthesiaAndImaging from './ingredients/anaesthesiaAndImaging.json' with { type: 'json' };
import analgesics from './ingredients/analgesics.json' with { type: 'json' };
import betaLactams from './ingredients/betaLactams.json' with { type: 'json' };
import blood from './ingredients/blood.json' with { type: 'json' };
import cardiovascular from './ingredients/cardiovascular.json' with { type: 'json' };
import digestive from './ingredients/digestive.json' with { type: 'json' };
import endocrine from './ingredients/endocrine.json' with { type: 'json' };
import genitourinary from './ingredients/genitourinary.json' with { type: 'json' };
import neurology from './ingredients/neurology.json' with { type: 'json' };
import nutrientsAndExcipients from './ingredients/nutrientsAndExcipients.json' with { type: 'json' };
import otherAntiInfectives from './ingredients/otherAntiInfectives.json' with { type: 'json' };
import otherAntibiotics from './ingredients/otherAntibiotics.json' with { type: 'json' };
import psychiatry from './ingredients/psychiatry.json' with { type: 'json' };
import respiratory from './ingredients/respiratory.json' with { type: 'json' };
import rheumatologyAndOncology from './ingredients/rheumatologyAndOncology.json' with { type: 'json' };
import skinAndEyes from './ingredients/skinAndEyes.json' with { type: 'json' };

const THERAPEUTIC_GROUPS = [
	anaesthesiaAndImaging,
	analgesics,
	betaLactams,
	blood,
	cardiovascular,
	digestive,
	endocrine,
	genitourinary,
	neurology,
	nutrientsAndExcipients,
	otherAntiInfectives,
	otherAntibiotics,
	psychiatry,
	respiratory,
	rheumatologyAndOncology,
	skinAndEyes,
];

export const INGREDIENTS = THERAPEUTIC_GROUPS.flatMap((group) => group.ingredients);
export const COMBINATIONS = THERAPEUTIC_GROUPS.flatMap((group) => group.combinations);
export const CLASSES = classes;
export const CROSS_REACTIONS = crossReactions;
