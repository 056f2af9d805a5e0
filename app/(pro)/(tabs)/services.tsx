export { ServicesScreen as default } from '@/components/services/services-screen';
