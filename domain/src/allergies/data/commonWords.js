// English and French words that surround the name of a substance. Plurals need not be listed.

const splitList = (list) => list.trim().split(/\s+/);

const GRAMMAR_WORDS = splitList(`
	about after again against ago all also ans any apart après are around as at au aucun aucune
	autre aux avant avoid be because been before being both but by can cannot car cause caused
	causing ce ces cette chez comme containing contains could dans denies depuis déjà did does dont
	due during each eg either elle en especially est et etc ever every except été éviter few first
	fois for from gave gets give given got had has have he her him his however ie if il ils in
	including into is it its la last later le les leur like likely lors mais may maybe more mostly
	much must ne never no non nor not now off ok okay on once one only or other ou out over par pas
	pendant per peu please plus possible possibly pour previous previously prior probable probably
	puis que qui sa said same sauf says se see selon ses she should si similar since some son sous
	still such suite sur take taken taking than that the their then there these they this three to
	told too took tous tout toute très twice two un under une unless until up upon use used using
	vers very via was well were what when which while who will within year yes yet
`);

const RECORD_WORDS = splitList(`
	adr adverse agent alert alimentaire allergen allergic allergie allergies allergique allergy
	analogue antécédent août april atcd august avril based blocker child childhood class compound
	confirmed connu connue contraindicated contre croisée december derivative décembre dérivé
	documented drug effect enfance enfant famille family father february février food generic grave
	group history hx hypersensibilité hypersensitivity inconnue indication induced infant inhibiteur
	inhibitor intolerance intolerant january janvier juillet juin july june known légère mai march
	mars media medication medicine medium meds médicament médicamenteuse mild moderate modérée
	mother na negative néant nil nka nkda nkfa nkma none noted november novembre october octobre
	patient positive product produit pt query ras reaction recorded related reported rien seasonal
	sensitive sensitivity september septembre serious severe side signaler suspected suspicion test
	tested therapy tolerated tolerates toléré traitement treatment unconfirmed unknown unspecified
	unsure verified
`);

const SYMPTOMS = splitList(`
	ache acne acute agitation anaemia anaphylactic anaphylaxie anaphylaxis angio angioedema anxiety
	arthritis asthma asthme attack back bleed bleeding blister blood body bouton breath breathing
	bronchospasm burn burning céphalée chest choc chronic cold collapse confusion constipation
	contact cough cramp crise cutanée delayed delirium depression dermatitis démangeaison diabetes
	diarrhée diarrhoea difficulty digestif disease dizziness dizzy douleur dress drowsiness drowsy
	dry dyspnoea dystonia eczema eruption erythema face facial failure faint fever fièvre flu
	flushing gastric gastritis gi gonflement gorge gout hallucination hay headache heart hepatitis
	high hives hypertension hypotension immediate infection injury insomnia irritation itch
	itchiness itching itchy johnson joint kidney lip liver low lyell maculopapular malaise migraine
	muscle myalgia myalgie myopathy nausea nausée oedema pain palpitation pancreatitis peau pressure
	prurit pruritus quincke rash redness relief renal rhabdomyolysis rhinitis rhume rougeur seizure
	shock sick sickness sinus sjs skin sleep sob sore stevens stomach surgery swelling swollen
	syndrome tachycardia ten tendinitis tendon throat thrombocytopenia tongue toux toxic toxicity
	toxidermie trouble ulcer upset urticaire urticaria uti vertige vomissement vomit vomiting wheeze
	wheezing
`);

const FORMS_AND_ROUTES = splitList(`
	actuat actuation adult aerosol ampoule application applicator auto autoinjector bag bain bottle
	bouche buccal buvable cap caplet capsule cartridge chewable children coated collyre comprimé
	concentrate controlled cp cpr cr cream crème depot device disintegrating dispersible dispositif
	dr drop ds ear ec effervescent elixir emulsion enema enteric er extended extra eye film flacon
	foam forte free gastro gel gélule goutte granule gum im implant infusion inhalation inhaled
	inhaler inj injectable injection injector intramuscular intranasal intravenous ir iv junior kit
	libération liquid local long lotion lozenge lp max metered modified mouth mouthwash mr mucosal
	nasal nebuliser nebulizer nose nourrisson ointment ophthalmic oral orodispersible otic ovule
	pack paediatric paste patch pelliculé pen perfusion pessary pill po pommade poudre powder pr
	prefilled preparation preservative prolonged prolongée puff pump rectal regular release
	resistant retard sachet sc seringue sécable shampoo sirop sl slow soluble solution spray sr
	strength stylo subcutaneous sublingual suppositoire suppository suspension syringe syrup system
	tab tablet topical transdermal vaginal vial voie wash xl xr
`);

const DOSING_WORDS = splitList(`
	am bd bedtime besoin bid course daily day dose evening gram heure hour hourly hr hs iu jour kg
	matin mcg meal meq mg microgram midi milligram ml mmol mois month monthly morning needed night
	nocte od pm prise prn qd qds qhs qid repas required semaine soir stat tds tid time ug ui unit
	unt week weekly
`);

const MANUFACTURERS = splitList(`
	accord actavis aguettant almus alter apotex arrow aurobindo bayer bgr biogaran boots cristers
	evolugen générique hikma kabi krka lab mylan panpharma pfizer pharma ranbaxy ratiopharm sandoz
	sanofi stada teva upsa viatris winthrop zentiva zydus
`);

const SALTS = splitList(`
	acetate acetonide aluminium aluminum ammonium anhydrous arginine axetil base benzathine benzoate
	besilate besylate bicarbonate bisulfate bitartrate bromhydrate bromide bromure butyrate calcique
	calcium carbonate chlorhydrate chloride chlorure cilexetil citrate decanoate diethylamine
	digluconate dihydrate dihydrochloride dipropionate disodium disoproxil enanthate erbumine ester
	ethyl ethylsuccinate fumarate furoate gluconate glycol hbr hcl hemihydrate hyclate hydrate
	hydrobromide hydrochloride hydrogen hydroxide lactate lauroxil lysine magnesium malate maleate
	medoxomil meglumine mesilate mesylate methyl mofetil monohydrate mononitrate monosodium nitrate
	oxalate oxide palmitate pamoate peroxide phosphate potassique potassium propionate proxetil salt
	sel silver sodique sodium stearate succinate sulfate sulfide tartrate trihydrate trometamol
	tromethamine valerate zinc
`);

const GENERAL_TERMS = splitList(`
	alcohol alfa alpha anaesthetic anti antibiotic beta black blue butter complex dye extract
	extrait factor fruit green huile human jaune juice leaf natural oil pollen protein red root
	rouge seed soft sugar sulfur tea tree vaccine venin venom vit vitamin water white yellow
`);

/** Words that never name an allergen. */
export const IGNORED_WORDS = [
	...GRAMMAR_WORDS,
	...RECORD_WORDS,
	...SYMPTOMS,
	...FORMS_AND_ROUTES,
	...DOSING_WORDS,
	...MANUFACTURERS,
];

/** Words that unrelated substances share. They match only together with the rest of the name. */
export const QUALIFIER_WORDS = [...SALTS, ...GENERAL_TERMS];

/** Correctly spelt words that would otherwise be read as a misspelt drug: "noisette" as Norset. */
export const LOOKALIKE_WORDS = splitList(`
	action activate adrenal africaine américaine antigen avoine betaine blocked bloquant clean
	clementine cyclic cycling cystine damson difficile frozen gotten graisse gravel humain indicated
	insipidus moraine neural noisette pancreatic pancréatite paralysie penicillium plain prochaine
	prostate pyrithione relax remain require retain retinal romaine satin stain static station
	tartine transit tyrosine ultra valid vésical virgin vivant
`);
