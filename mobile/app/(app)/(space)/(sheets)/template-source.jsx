export { TemplateSourceSheet as default } from '@/components/templates/TemplateSourceSheet';
