export { ImportScreen as default } from '@/components/clients/import-screen';
