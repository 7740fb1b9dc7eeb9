import { set } from 'date-fns';
import { getPatientId } from './patients.mjs';
import { getPastInstant } from './seedValues.mjs';

/** Patient key to { days ago: text }. Of the test logins, only the owner may write notes. */
const NOTES = {
	adeyemi: {
		9: 'Phoned: paracetamol no longer helps at night. No weakness or numbness. Advised heat and short walks, and to come in sooner if it spreads down the leg.',
	},
	bauer: {
		44: 'Discharge letter received: partial medial meniscectomy, no complications. Avoid ibuprofen (hives in 2019).',
	},
	costa: {
		12: 'Father phoned about a runny nose and 38.1 °C since last night. Feeding well, wet nappies as usual. Explained when to call back.',
	},
	haddad: {
		15: 'His son rang. He will bring meals on Tuesdays and Fridays, and has taken over the pill organiser.',
		5: 'Counselling service confirms a first session next week. Transport arranged.',
	},
	moreau: {
		78: 'Phoned two weeks after starting sertraline. The nausea of the first days has settled. No agitation.',
		31: 'Home blood pressure over seven days averages 132/78. No dizziness. Continue ramipril.',
		2: 'Agrees that we may speak to her daughter about her care. Prefers calls before noon.',
		1: 'Spoke to her daughter, who will stay this weekend and come to the next review.\n\nTo do:\n- chase the therapy referral on Monday\n- check sodium before any dose increase',
	},
	okafor: {
		6: 'Asked for a letter supporting two days a week of home working. Written and left at reception.',
	},
	papadakis: {
		3: 'Neighbour reports a near fall on the stairs. No injury. Occupational therapy asked to bring the home assessment forward.',
	},
	quinn: {
		4: 'Check-in call as agreed. Staying with a friend and eating a little more. Has the safety plan and the crisis number. Call again in three days.',
		1: 'Second call: slept six hours, and went out for a walk. Appointment with the mental health team confirmed.',
	},
	thompson: {
		20: 'Grab rails and a raised toilet seat are fitted. Wears her pendant alarm.',
	},
};

/** Spreads the notes over the afternoon, the same way on every run. */
function getNoteInstant(dayCount) {
	const time = { hours: 13 + (dayCount % 5), minutes: (dayCount * 17) % 60 };
	return set(getPastInstant(dayCount), time).toISOString();
}

export function buildNotes() {
	return Object.entries(NOTES).flatMap(([patientKey, texts]) =>
		Object.entries(texts).map(([dayCount, text]) => ({
			entity: 'note',
			key: `${patientKey}/${dayCount}`,
			createdAt: getNoteInstant(Number(dayCount)),
			payload: { patientId: getPatientId(patientKey), text },
		})),
	);
}
