/** Patient key, author's login, reason, and { days ago: note }. */
export const CONSULTATION_HISTORIES = [
	[
		'adeyemi',
		'owner',
		'Low back pain',
		{
			84: 'Dull ache since moving house. No radiation, no red flags. Stay active; paracetamol as needed.',
			42: 'Worse after long drives. Straight leg raise normal. Exercises shown.',
			14: 'Now reaches the left buttock and wakes him. Power and reflexes intact.',
			0: 'Pain down the left leg to the foot. No saddle numbness or bladder symptoms.\nMRI requested; warning signs explained.',
		},
	],
	[
		'bauer',
		'member',
		'Knee rehabilitation',
		{
			46: 'Ten days after arthroscopy of the right knee. Flexion 80°, moderate effusion. Two crutches.',
			25: 'Flexion 115°, walking unaided indoors. Stationary bike added.',
			4: 'No pain, full range. Single-leg squat is controlled. May start jogging on the flat.',
		},
	],
	[
		'haddad',
		'owner',
		'Low mood after bereavement',
		{
			120: 'Wife died in the spring. Eats and sleeps fairly well; his son visits weekly.',
			21: 'More withdrawn, has stopped going to the chess club. No thoughts of self-harm.\nReferred for counselling; home visit in three weeks.',
		},
	],
	[
		'moreau',
		'owner',
		'Mood review',
		{
			190: 'Tired and less motivated since retiring. Thyroid function and blood count requested.',
			134: 'Blood tests normal. One fall in the garden, without injury. Referred to Jonas for balance work.',
			92: 'Early waking, poor appetite, 3 kg lost. No thoughts of self-harm. Agreed to start sertraline.',
			50: 'Tolerates sertraline. Steadier on her feet and walks 20 minutes a day.',
			2: 'Lower since the holidays, which she spent alone. Wakes at 4 and has given up her walks. No thoughts of self-harm. Takes sertraline every day.\n\nPlan: refer for talking therapy, crisis numbers given, review the dose in two weeks with her daughter.',
		},
	],
	[
		'nguyen',
		'owner',
		'Anxiety',
		{
			300: 'Constant worry and palpitations before exams. ECG normal. Referred for CBT.',
			180: 'Eight sessions completed. Sleeps better and uses the breathing exercises.',
			67: 'Has started work and feels well. No routine follow-up needed.',
		},
	],
	[
		'obrien',
		'owner',
		'Depression',
		{
			330: 'Tearful and exhausted for two months. Signed off work; therapy arranged.',
			210: 'Back at work three days a week. Appetite has returned.',
			91: 'In remission. Relapse prevention plan written together.',
		},
	],
	[
		'odegaard',
		'member',
		'Frozen shoulder',
		{
			75: 'Left external rotation 15°, pain at night. Pendulum exercises taught.',
			33: 'External rotation 30°. Stretching progressed.',
		},
	],
	[
		'okafor',
		'owner',
		'Anxiety',
		{
			54: 'Tense and irritable on night shifts. Self-help course offered.',
			9: 'No better. Accepts a referral for CBT.',
		},
	],
	[
		'oliveira',
		'owner',
		'Kidney function',
		{
			135: 'Creatinine slightly raised. Advised to avoid NSAIDs.',
			15: 'eGFR still falling. Ultrasound and nephrology opinion requested.',
		},
	],
	[
		'ozturk',
		'owner',
		'Neck pain',
		{
			200: 'Whiplash after a rear-end collision. Neurology normal.',
			30: 'Occasional stiffness only. Driving again.',
		},
	],
	[
		'papadakis',
		'member',
		'Mobility review',
		{
			260: 'Slower to rise from a chair. Strength exercises for home.',
			80: 'Uses a stick outdoors and avoids the stairs.',
			6: 'Two falls this month, both at night. Home assessment and a walking frame arranged.',
		},
	],
	[
		'patel',
		'owner',
		'Stress at work',
		{ 85: 'Headaches and poor sleep near deadlines.', 16: 'Workload reduced; headaches are rare.' },
	],
	[
		'petrov',
		'owner',
		'Weight management',
		{
			320: 'Wants to lose 15 kg. Referred to the dietitian.',
			24: 'Nearly 14 kg lost. Swims twice a week.',
		},
	],
	[
		'quinn',
		'owner',
		'Low mood',
		{
			63: 'Missing lectures, sleeping by day. University counselling suggested.',
			35: 'Has not attended counselling. Treatment options discussed.',
			7: 'Barely leaves the flat. Denies thoughts of self-harm. Safety plan agreed; urgent referral sent.',
		},
	],
	['rahman', 'owner', 'Blood pressure review', { 4: 'Home average 132/82. Review in six months.' }],
	[
		'reyes',
		'member',
		'Hip rehabilitation',
		{
			140: 'Three weeks after left hip replacement. Walks with a frame.',
			28: 'Walks unaided and manages stairs.',
		},
	],
	['rossi', 'owner', 'Earache', { 3: 'Red right eardrum, no fever. Analgesia; return if worse.' }],
	['santos', 'owner', 'Postnatal check', { 19: 'Recovering well. Contraception discussed.' }],
	['schmidt-anna', 'owner', 'Medication review', { 2: 'No side effects. No change.' }],
	[
		'schmidt-karl',
		'owner',
		'Medication review',
		{ 2: 'Up twice a night to pass urine. Misses evening doses. Pill box arranged.' },
	],
	['singh', 'owner', 'Atrial fibrillation', { 17: 'Confirmed on ECG. Anticoagulation agreed.' }],
	['sorensen', 'owner', 'Panic attacks', { 40: 'None for three months. Takes the train again.' }],
	['svoboda', 'owner', 'Cough', { 3: 'Three weeks, former smoker. Chest X-ray requested.' }],
	['takahashi', 'owner', 'Annual review', { 37: 'Well. Kidney function is stable.' }],
	['thompson', 'member', 'Balance class', { 13: 'No falls this year. Walks to the dining room.' }],
	['toth', 'member', 'Ankle sprain', { 1: 'Bears weight, no bony tenderness. Taped.' }],
	['traore', 'owner', 'Mood review', { 57: 'Slowly improving with group therapy.' }],
	['vandenberg', 'owner', 'Palpitations', { 31: 'Short runs of atrial fibrillation on Holter.' }],
	['varga', 'owner', 'Hand eczema', { 4: 'Flare from wet work. Emollient and gloves advised.' }],
	['virtanen', 'owner', 'Kidney function', { 48: 'Stable. Repeat the blood test in two months.' }],
	['walsh', 'member', 'Low back pain', { 12: 'Much easier. Back on light duties.' }],
	[
		'weiss',
		'owner',
		'Venous leg ulcer',
		{
			43: 'Ulcer 4.4 cm long and sloughy, without infection. Compression started as the vascular clinic advised.',
			15: 'Down to 2.7 cm and granulating. Tolerates the bandages.',
			1: '1.7 cm, clean base. Measure for stockings at the next dressing change.',
		},
	],
	['zhang', 'owner', 'Diabetes annual review', { 4: 'HbA1c 51 mmol/mol. Foot check normal.' }],
];
