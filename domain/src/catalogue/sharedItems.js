/** The number items that mean the same measurement in every template: key -> unit. */
export const SHARED_ITEM_UNITS = {
	age: 'years',
	weight: 'kg',
	height: 'cm',
	waist: 'cm',
	systolic: 'mmHg',
	diastolic: 'mmHg',
	heartRate: 'bpm',
	respiratoryRate: 'breaths/min',
	oxygenSaturation: '%',
	temperature: '°C',
	creatinine: 'µmol/L',
	sodium: 'mmol/L',
	chloride: 'mmol/L',
	bicarbonate: 'mmol/L',
	ast: 'U/L',
	alt: 'U/L',
	platelets: '10⁹/L',
};

export const SHARED_ITEM_KEYS = new Set(Object.keys(SHARED_ITEM_UNITS));
