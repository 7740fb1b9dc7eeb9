import accounts from './accounts.json';
import audit from './audit.json';
import calendar from './calendar.json';
import charts from './charts.json';
import checkIn from './checkIn.json';
import common from './common.json';
import conflicts from './conflicts.json';
import consultations from './consultations.json';
import dataExport from './dataExport.json';
import deletion from './deletion.json';
import documents from './documents.json';
import errors from './errors.json';
import evaluations from './evaluations.json';
import fields from './fields.json';
import history from './history.json';
import invitations from './invitations.json';
import navigation from './navigation.json';
import notes from './notes.json';
import patientImport from './patientImport.json';
import patients from './patients.json';
import reports from './reports.json';
import scores from './scores.json';
import security from './security.json';
import sharing from './sharing.json';
import spaces from './spaces.json';
import subscriptions from './subscriptions.json';
import sync from './sync.json';
import templateForm from './templateForm.json';
import templates from './templates.json';
import timeline from './timeline.json';
import treatments from './treatments.json';
import validation from './validation.json';

export const en = {
	accounts,
	audit,
	calendar,
	charts,
	checkIn,
	common,
	conflicts,
	consultations,
	dataExport,
	deletion,
	documents,
	errors,
	evaluations,
	fields,
	history,
	invitations,
	navigation,
	notes,
	patientImport,
	patients,
	reports,
	scores,
	security,
	sharing,
	spaces,
	subscriptions,
	sync,
	templateForm,
	templates,
	timeline,
	treatments,
	validation,
};
