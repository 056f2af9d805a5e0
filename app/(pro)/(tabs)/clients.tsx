export { ClientsScreen as default } from '@/components/clients/clients-screen';
