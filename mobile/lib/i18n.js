import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
	lng: 'en',
	resources: { en: { translation: en } },
	initAsync: false,
	// React Native renders strings as text, so there is no markup to escape.
	interpolation: { escapeValue: false },
});
