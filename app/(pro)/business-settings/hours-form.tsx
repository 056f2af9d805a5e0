export { HoursForm as default } from '@/components/business/hours-form';
