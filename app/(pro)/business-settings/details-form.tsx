export { DetailsForm as default } from '@/components/business/details-form';
