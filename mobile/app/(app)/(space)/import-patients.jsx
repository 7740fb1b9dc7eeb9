export { ImportScreen as default } from '@/components/patientImport/ImportScreen';
