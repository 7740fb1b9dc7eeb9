import { createWordKey } from './listWords.js';

const listKeys = (names) => names.split(',').map(createWordKey);

/** The headers of each field. Of two columns for the same field, the one listed first is used. */
export const HEADER_KEYS = {
	lastName: listKeys(`
		last name, surname, family name, lname, last, name last, nom de famille, nom famille,
		nom de naissance, nom naissance, nom patronymique, nom d'usage, nom usage, nom usuel,
		nom utilisé`),
	firstName: listKeys(`
		first name, first names, forename, forenames, given name, given names, fname, first, given,
		name first, prénom, prénoms, prénom de naissance, prénoms de naissance, premier prénom,
		prénom usuel, prénom utilisé`),
	fullName: listKeys(`
		full name, last first, last name first name, surname forename, surname first name,
		nom complet, nom prénom, nom prénoms, nom et prénom, nom et prénoms, identité`),
	birthDate: listKeys(`
		date of birth, birth date, dob, birthday, born, born on, birth, date birth,
		date de naissance, date naissance, date de naiss, date naiss, ddn, naissance, né le, née le`),
	sex: listKeys(`sex, sexe, sex at birth, birth sex, legal sex, gender, genre, m/f, h/f`),
	recordNumber: listKeys(`
		record number, record no, record id, record, mrn, medical record number, medical record no,
		patient number, patient no, chart number, chart no, file number, file no, hospital number,
		hospital no, numéro de dossier, numéro dossier, n° de dossier, n° dossier, no de dossier,
		no dossier, num dossier, dossier, numéro de patient, numéro patient, n° patient, ipp,
		patient id, id patient, identifier, identifiant, reference, ref, nhs number, nhs no, id`),
	allergies: listKeys(`
		allergies, allergy, allergie, allergen, allergens, allergène, allergènes, allergic to,
		allergy list, allergy status, intolerances`),
	hasNoKnownAllergies: listKeys(`
		no known allergies, has no known allergies, no known drug allergies, no allergies, nka, nkda,
		aucune allergie connue, aucune allergie, pas d'allergie connue, pas d'allergies connues`),
};

/** Headers that mean a full name, or the part of it that no other column holds. */
export const NAME_KEYS = listKeys(`name, nom, patient`);

/** The patient's own contact details, in the order in which they are joined. */
export const CONTACT_KEYS = listKeys(`
	contacts, contact, contact details, contact info, contact information, coordonnées,
	phone, telephone, tel, mobile, mobile phone, cell, cell phone, portable, gsm, tel portable,
	tel mobile, téléphone portable, téléphone mobile,
	email, email address, mail, courriel, adresse email, adresse mail, adresse électronique,
	address, street, street address, postal address, adresse, adresse postale, rue,
	code postal, cp, city, town, ville, commune, county, state, postcode, postal code, zip, zip code,
	country, pays`);
