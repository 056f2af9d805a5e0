export { RulesForm as default } from '@/components/business/rules-form';
